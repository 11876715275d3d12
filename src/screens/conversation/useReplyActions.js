import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../../hooks/useAccount';
import {
  createForwardDraft,
  createReplyDraft,
  getOtherParticipants,
} from '../../utils/drafts';

/** Returns `[{icon, label, onPress}]`: Reply, Reply all when it adds someone, and Forward. */
export function useReplyActions(message) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {fromAddresses} = useProfile().data;
  const openCompose = draft => navigation.navigate('Compose', {draft});

  const reply = {
    icon: 'reply',
    label: t('mail.message.reply'),
    onPress: () => openCompose(createReplyDraft(message, fromAddresses)),
  };
  const replyAll = {
    icon: 'reply-all',
    label: t('mail.message.replyAll'),
    onPress: () =>
      openCompose(createReplyDraft(message, fromAddresses, {isReplyAll: true})),
  };
  const forward = {
    icon: 'share',
    label: t('mail.message.forward'),
    onPress: () => openCompose(createForwardDraft(message)),
  };
  const hasOtherParticipants =
    getOtherParticipants(message, fromAddresses).length > 0;
  return hasOtherParticipants ? [reply, replyAll, forward] : [reply, forward];
}
