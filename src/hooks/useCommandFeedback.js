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

/** A retried send gets its first response again. Only then is the device's clock, which can be wrong, consulted. */
function getUndoDurationMs({createdAt}, {sendAt}) {
  const isRecent = Date.now() - createdAt < UNDO_WINDOW_MS;
  return isRecent
    ? UNDO_WINDOW_MS
    : Math.min(UNDO_WINDOW_MS, Date.parse(sendAt) - Date.now());
}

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

    function reportSend(message, countdownMs) {
      const name = getCorrespondent(message).label;
      const action = {
        label: t('common.undo'),
        onPress: () => reopenMessage(message),
      };
      if (countdownMs <= 0) {
        showToast(t('compose.sentTo', {name}));
      } else if (message.folder === 'scheduled') {
        showToast(
          t('compose.scheduledFor', {time: formatDayAndTime(message.sendAt)}),
          {action},
        );
      } else {
        showToast(t('compose.sendingTo', {name}), {
          action,
          countdownMs,
        });
      }
    }

    return {
      reportSuccess(command, result) {
        if (command.type === 'sendMessage') {
          reportSend(result, getUndoDurationMs(command, result));
        }
      },
      reportRejection({type, rejection: {message}}) {
        const key = REJECTION_KEYS[type];
        showErrorToast({message: key ? t(key, {reason: message}) : message});
      },
    };
  }, [t, formatDayAndTime, undoSend]);
}
