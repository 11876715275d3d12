import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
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
  return (
    <Header
      hasCloseButton
      title={t(getTitleKey(draft))}
      actions={
        <>
          <SendLaterButton
            previousSendAt={previousSendAt}
            onSchedule={onSend}
          />
          <Button
            isCompact
            variant="accent"
            icon="send"
            label={t('compose.send')}
            isLoading={isSending}
            onPress={onSend}
          />
        </>
      }
    />
  );
}
