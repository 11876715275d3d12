import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import Icon from '../../components/ui/Icon';
import IconButton from '../../components/ui/IconButton';
import OptionSheet from '../../components/ui/OptionSheet';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {useProfile} from '../../hooks/useAccount';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useDisclosure} from '../../hooks/useDisclosure';
import {getRecipients, getShortName} from '../../utils/conversations';
import AddressDetails from './AddressDetails';
import SenderButton from './SenderButton';
import {useContactAction} from './useContactAction';
import {useReplyActions} from './useReplyActions';
import {useSenderName} from './useSenderName';

export default function MessageHeader({message, onCollapse}) {
  const {t} = useTranslation();
  const {formatTimeOrDay} = useDateFormat();
  const {mailbox} = useProfile().data;
  const name = useSenderName(message);
  const replyActions = useReplyActions(message);
  const contactAction = useContactAction(message);
  const sheet = useDisclosure();
  const [showsDetails, setShowsDetails] = useState(false);

  const recipientNames = getRecipients(message).map(address =>
    address === mailbox.address
      ? t('mail.message.me')
      : getShortName(message, address),
  );
  const collapseAction = {
    icon: 'unfold-less-horizontal',
    label: t('mail.message.collapse'),
    onPress: onCollapse,
  };

  return (
    <>
      <Stack horizontal gap="md">
        <SenderButton message={message} />
        <Names
          label={t('mail.message.showAddresses', {name})}
          aria-expanded={showsDetails}
          onPress={() => setShowsDetails(!showsDetails)}>
          <Stack horizontal gap="sm" justify="space-between">
            <Text shrink weight="semibold" numberOfLines={1}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatTimeOrDay(message.receivedAt)}
            </Text>
          </Stack>
          <Stack horizontal>
            <Text
              shrink
              variant="caption"
              color="textSecondary"
              numberOfLines={1}>
              {t('mail.message.to', {
                names: recipientNames.join(', ') || t('mail.message.me'),
              })}
            </Text>
            <Icon
              name={showsDetails ? 'chevron-up' : 'chevron-down'}
              size={16}
              color="textSecondary"
            />
          </Stack>
        </Names>
        <OptionsButton
          icon="dots-vertical"
          size={20}
          label={t('mail.message.options')}
          onPress={sheet.open}
        />
      </Stack>
      {showsDetails && <AddressDetails message={message} />}
      <OptionSheet
        {...sheet.modalProps}
        title={t('mail.message.options')}
        options={[...replyActions, contactAction, collapseAction].filter(
          Boolean,
        )}
      />
    </>
  );
}

const Names = styled(Touchable)`
  flex: 1;
  padding: 2px 0;
`;

const OptionsButton = styled(IconButton)`
  margin: 0 -14px 0 -16px;
`;
