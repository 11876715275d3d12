import {useTranslation} from 'react-i18next';
import Avatar from '../../components/ui/Avatar';
import Card from '../../components/ui/Card';
import Stack from '../../components/ui/Stack';
import Tag from '../../components/ui/Tag';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useStatusTag} from '../../hooks/useStatusTag';
import {getDisplayName} from '../../utils/conversations';
import {useSenderName} from './useSenderName';

export default function CollapsedMessage({message, onPress}) {
  const {t} = useTranslation();
  const {formatTimeOrDay} = useDateFormat();
  const name = useSenderName(message);
  const statusTag = useStatusTag(message);
  const snippet = message.snippet || t('mail.noText');

  return (
    <Touchable
      label={`${name}, ${snippet}`}
      aria-expanded={false}
      onPress={onPress}>
      <Card horizontal gap="md">
        <Avatar
          address={message.fromAddress}
          name={getDisplayName(message, message.fromAddress)}
        />
        <Stack fill>
          <Stack horizontal gap="sm" justify="space-between">
            <Stack fill>
              <Text variant="row" weight="semibold" numberOfLines={1}>
                {name}
              </Text>
            </Stack>
            {statusTag ? (
              <Tag {...statusTag} />
            ) : (
              <Text variant="caption" color="textSecondary">
                {formatTimeOrDay(message.receivedAt)}
              </Text>
            )}
          </Stack>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {snippet}
          </Text>
        </Stack>
      </Card>
    </Touchable>
  );
}
