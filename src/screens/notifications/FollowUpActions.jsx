import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import ChangeFollowUpSheet from '../../components/mail/ChangeFollowUpSheet';
import Chip from '../../components/ui/Chip';
import {ICON_ROW_INSET} from '../../components/ui/RowGroup';
import Stack from '../../components/ui/Stack';
import {useProfile} from '../../hooks/useAccount';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useMessage} from '../../hooks/useMail';
import {useMarkNotificationOpened} from '../../hooks/useNotifications';
import {createReplyDraft} from '../../utils/drafts';
import {showErrorToast} from '../../utils/toast';

export default function FollowUpActions({notification}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fromAddresses} = useProfile().data;
  const messageQuery = useMessage(notification.messageId, {enabled: false});
  const markOpened = useMarkNotificationOpened();
  const sheet = useDisclosure();

  async function openReply() {
    const {data: message} = await messageQuery.refetch({throwOnError: true});
    markOpened.mutate(notification.id);
    navigation.navigate('Compose', {
      draft: createReplyDraft(message, fromAddresses, {isReplyAll: true}),
    });
  }

  return (
    <Line horizontal wrap>
      <Chip
        isSelected
        aria-selected={undefined}
        label={t('followUps.followUp')}
        disabled={messageQuery.isFetching}
        onPress={() => openReply().catch(showErrorToast)}
      />
      <Chip label={t('followUps.remindLater')} onPress={sheet.open} />
      <ChangeFollowUpSheet
        {...sheet.modalProps}
        followUp={notification.followUp}
      />
    </Line>
  );
}

const Line = styled(Stack)`
  column-gap: 8px;
  margin: -10px 0 7px ${ICON_ROW_INSET}px;
`;
