import {useRef, useState} from 'react';
import {EVENT_SCOPES} from '@firmpost/common/schemas/calendar';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSaveEvent} from '../../hooks/useCalendar';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useForm} from '../../hooks/useForm';
import {useRequestPushPermission} from '../../hooks/usePush';
import {formatIsoDate, getInterval} from '../../utils/events';
import {showToast} from '../../utils/toast';
import {createUuid} from '../../utils/uuid';
import {
  addAttendees,
  eventFormSchema,
  getInitialValues,
  isRecurrenceUnchanged,
} from './eventForm';

/** The form behind the editor. Saving an occurrence of a series first asks for the scope. */
export function useEventForm(params) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const saveEvent = useSaveEvent();
  const requestPushPermission = useRequestPushPermission();
  const scopeSheet = useDisclosure();
  const scopeRef = useRef(undefined);
  // Saving again after a timeout then creates no second event.
  const [uid] = useState(createUuid);
  const {id, recurrenceId} = params.event ?? {};

  async function saveValues(values) {
    const scope = scopeRef.current;
    scopeRef.current = undefined;
    if (recurrenceId && !scope) {
      scopeSheet.open();
      return;
    }
    await saveEvent.mutateAsync({
      ...addAttendees(values),
      id,
      uid,
      recurrenceId,
      scope,
    });
    showToast(t('calendar.editor.saved'));
    navigation.popTo('Tabs', {
      screen: 'Calendar',
      params: {date: formatIsoDate(getInterval(values).start)},
    });
    if (values.reminderMinutes !== null) {
      requestPushPermission();
    }
  }

  const form = useForm({
    initialValues: getInitialValues(params),
    schema: eventFormSchema,
    onSubmit: saveValues,
  });

  return {
    form,
    scopeSheetProps: {
      ...scopeSheet.modalProps,
      scopes: EVENT_SCOPES.filter(
        scope => scope !== 'this' || isRecurrenceUnchanged(form),
      ),
      onSelect(scope) {
        scopeRef.current = scope;
        form.submitForm();
      },
    },
  };
}
