import {useWindowDimensions} from 'react-native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import {useProfile} from '../../hooks/useAccount';
import SendLaterButton from './SendLaterButton';

// A narrower screen has room for neither the Send icon nor the full title.
const MIN_REGULAR_WIDTH = 360;

function getTitleKey({replyToMessageId, forwardMessageId}, isNarrow) {
  if (replyToMessageId) {
    return 'mail.message.reply';
  }
  if (forwardMessageId) {
    return 'mail.message.forward';
  }
  return isNarrow ? 'compose.shortTitle' : 'compose.title';
}

export default function ComposeHeader({
  draft,
  previousSendAt,
  isSending,
  onSend,
}) {
  const {t} = useTranslation();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WIDTH;
  const {canSend} = useProfile().data;
  return (
    <Header
      hasCloseButton
      title={t(getTitleKey(draft, isNarrow))}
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
            icon={isNarrow ? undefined : 'send'}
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
