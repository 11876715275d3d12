import Card from '../../components/ui/Card';
import IconTile from '../../components/ui/IconTile';
import ProgressBar from '../../components/ui/ProgressBar';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';

/** The state of an upload, import or export. It has a bar when `progress` is given. */
export default function TransferCard({
  icon,
  tone,
  title,
  status,
  progress,
  trailing,
  children,
}) {
  return (
    <Card gap="sm">
      <Stack horizontal gap="md">
        <IconTile icon={icon} tone={tone} />
        <Stack fill>
          <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {status}
          </Text>
        </Stack>
        {trailing}
      </Stack>
      {progress !== undefined && (
        <ProgressBar label={title} progress={progress} />
      )}
      {children}
    </Card>
  );
}
