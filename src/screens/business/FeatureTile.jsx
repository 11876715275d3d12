import styled from 'styled-components/native';
import Card from '../../components/ui/Card';
import IconTile from '../../components/ui/IconTile';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';

/** One of the large cards at the top of the Business tab. `status` is a Tag. */
export default function FeatureTile({icon, title, subtitle, status, onPress}) {
  return (
    <Tile label={title} accessibilityHint={subtitle} onPress={onPress}>
      <Card gap="md">
        <Stack horizontal gap="xs" align="flex-start" justify="space-between">
          <IconTile icon={icon} tone="info" />
          {status}
        </Stack>
        <Stack>
          <Text weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        </Stack>
      </Card>
    </Tile>
  );
}

const Tile = styled(Touchable)`
  flex: 1;
`;
