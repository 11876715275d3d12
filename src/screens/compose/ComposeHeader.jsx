import {useWindowDimensions} from 'react-native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import {useProfile} from '../../hooks/useAccount';
import SendLaterButton from './SendLaterButton';

// On a narrower screen, the icon would truncate the title.
const MIN_WIDTH_FOR_ICON = 360;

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
  const {width} = useWindowDimensions();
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
            icon={width >= MIN_WIDTH_FOR_ICON ? 'send' : undefined}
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
