import Card from '../../components/ui/Card';
import Skeleton from '../../components/ui/Skeleton';
import SkeletonBlock from '../../components/ui/SkeletonBlock';
import Stack from '../../components/ui/Stack';

const BODY_LINE_WIDTHS = ['28%', '100%', '94%', '97%', '62%', '22%'];

export default function ConversationSkeleton() {
  return (
    <Skeleton>
      <Card gap="lg">
        <SkeletonBlock width="70%" height={20} />
        <Stack horizontal gap="md">
          <SkeletonBlock width={40} height={40} />
          <Stack fill gap="sm">
            <SkeletonBlock width="48%" />
            <SkeletonBlock width="30%" />
          </Stack>
        </Stack>
        {BODY_LINE_WIDTHS.map(width => (
          <SkeletonBlock key={width} width={width} />
        ))}
      </Card>
    </Skeleton>
  );
}
