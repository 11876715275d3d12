import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useUpdateFollowUp} from '../../hooks/useNotifications';
import {showErrorToast, showToast} from '../../utils/toast';
import FollowUpSheet from './FollowUpSheet';

/** Moves the reminder of a sent message's `followUp`, or turns it off. */
export default function ChangeFollowUpSheet({followUp, ...sheetProps}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useDateFormat();
  const updateFollowUp = useUpdateFollowUp();

  function saveChanges(changes, confirmation) {
    updateFollowUp
      .mutateAsync({id: followUp.id, ...changes})
      .then(() => showToast(confirmation), showErrorToast);
  }

  return (
    <FollowUpSheet
      title={t('followUps.sheetTitle')}
      onSelect={({date}) =>
        saveChanges(
          {dueAt: date.toISOString()},
          t('followUps.reminderAt', {time: formatDayAndTime(date)}),
        )
      }
      onTurnOff={() =>
        saveChanges({status: 'cancelled'}, t('followUps.turnedOff'))
      }
      {...sheetProps}
    />
  );
}
