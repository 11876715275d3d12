import styled from 'styled-components/native';
import {getColor, getRadius, getSpacing} from '../../theme';
import {getFileIcon} from '../../utils/files';
import IconTile from '../ui/IconTile';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** A file's icon and name above its `status` text or `children`, with `actions` at the end. */
export default function FileCard({
  file,
  status,
  hasError = false,
  label,
  onPress,
  actions,
  children,
}) {
  const summary = (
    <Stack horizontal gap="md">
      <IconTile
        icon={getFileIcon(file.mime)}
        tone={hasError ? 'danger' : 'info'}
      />
      <Stack fill>
        <Text
          variant="detail"
          weight="semibold"
          numberOfLines={1}
          ellipsizeMode="middle">
          {file.name}
        </Text>
        {children || (
          <Text variant="caption" color={hasError ? 'danger' : 'textSecondary'}>
            {status}
          </Text>
        )}
      </Stack>
    </Stack>
  );

  return (
    <Frame horizontal>
      <Stack fill>
        {onPress ? (
          <Touchable label={label} hitSlop={4} onPress={onPress}>
            {summary}
          </Touchable>
        ) : (
          summary
        )}
      </Stack>
      {actions}
    </Frame>
  );
}

const Frame = styled(Stack)`
  min-height: 58px;
  padding: 6px ${getSpacing('xs')} 6px ${getSpacing('sm')};
  border-radius: ${getRadius('control')};
  border-width: 1px;
  border-color: ${getColor('border')};
`;
