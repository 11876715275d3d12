import {useMemo} from 'react';
import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import {useTranslation} from 'react-i18next';
import {navigationRef} from '../navigation/navigationRef';
import {getCorrespondent} from '../utils/conversations';
import {showErrorToast, showToast} from '../utils/toast';
import {useDateFormat} from './useDateFormat';
import {useUndoSend} from './useUndoSend';

const REJECTION_KEYS = {
  sendMessage: 'compose.notSent',
  saveDraft: 'compose.notSaved',
};

/** Returns the toasts that tell the user how a queued command ended. */
export function useCommandFeedback() {
  const {t} = useTranslation();
  const {formatDayAndTime} = useDateFormat();
  const undoSend = useUndoSend();

  return useMemo(() => {
    function reopenMessage(message) {
      undoSend(message).then(
        draft => navigationRef.navigate('Compose', {draft}),
        showErrorToast,
      );
    }

    function reportSend(message) {
      const name = getCorrespondent(message).label;
      const action = {
        label: t('common.undo'),
        onPress: () => reopenMessage(message),
      };
      if (message.state !== 'pending_send') {
        showToast(t('compose.sentTo', {name}));
      } else if (message.folder === 'scheduled') {
        showToast(
          t('compose.scheduledFor', {time: formatDayAndTime(message.sendAt)}),
          {action},
        );
      } else {
        showToast(t('compose.sendingTo', {name}), {
          action,
          countdownMs: UNDO_WINDOW_MS,
        });
      }
    }

    return {
      reportSuccess(command, result) {
        if (command.type === 'sendMessage') {
          reportSend(result);
        }
      },
      reportRejection({type, rejection: {message}}) {
        const key = REJECTION_KEYS[type];
        showErrorToast({message: key ? t(key, {reason: message}) : message});
      },
    };
  }, [t, formatDayAndTime, undoSend]);
}
