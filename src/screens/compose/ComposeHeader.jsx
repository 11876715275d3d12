import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import {useProfile} from '../../hooks/useAccount';
import SendLaterButton from './SendLaterButton';

function getTitleKey({replyToMessageId, forwardMessageId}) {
  if (replyToMessageId) {
    return 'mail.message.reply';
  }
  return forwardMessageId ? 'mail.message.forward' : 'compose.title';
}

export default function ComposeHeader({
  draft,
  previousSendAt,
  isSending,
  onSend,
}) {
  const {t} = useTranslation();
  const {canSend} = useProfile().data;
  return (
    <Header
      hasCloseButton
      title={t(getTitleKey(draft))}
      actions={
        <>
          <SendLaterButton
            previousSendAt={previousSendAt}
            disabled={!canSend}
            onSchedule={onSend}
          />
          <Button
            isCompact
            variant="accent"
            icon="send"
            label={t('compose.send')}
            disabled={!canSend}
            isLoading={isSending}
            onPress={onSend}
          />
        </>
      }
    />
  );
}
