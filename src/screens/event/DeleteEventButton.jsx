import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import HeaderButton from '../../components/ui/HeaderButton';
import {useDeleteEvent} from '../../hooks/useCalendar';
import {useDisclosure} from '../../hooks/useDisclosure';
import {showErrorToast, showToast} from '../../utils/toast';
import ScopeSheet from './ScopeSheet';

function getMessageKey({rsvp, isOrganizer, attendees}) {
  if (rsvp && rsvp !== 'declined') {
    return 'calendar.delete.invited';
  }
  return isOrganizer && attendees.length > 0
    ? 'calendar.delete.withGuests'
    : 'calendar.delete.message';
}

export default function DeleteEventButton({event, disabled}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deleteEvent = useDeleteEvent();
  const prompt = useDisclosure();
  const {id, recurrenceId} = event;

  // The screen closes first, since it would otherwise report the event as missing.
  function deleteOccurrences(scope) {
    navigation.goBack();
    deleteEvent
      .mutateAsync({id, recurrenceId, scope})
      .then(() => showToast(t('calendar.delete.done')), showErrorToast);
  }

  return (
    <>
      <HeaderButton
        icon="trash-can-outline"
        label={t('calendar.delete.action')}
        disabled={disabled}
        onPress={prompt.open}
      />
      {recurrenceId ? (
        <ScopeSheet
          {...prompt.modalProps}
          isDestructive
          title={t('calendar.scope.deleteTitle')}
          onSelect={deleteOccurrences}
        />
      ) : (
        <ConfirmDialog
          {...prompt.modalProps}
          isDestructive
          title={t('calendar.delete.title')}
          message={t(getMessageKey(event))}
          confirmLabel={t('common.delete')}
          onDone={() => deleteOccurrences('all')}
        />
      )}
    </>
  );
}
