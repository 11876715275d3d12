import {useTranslation} from 'react-i18next';
import EditorScreen from '../../components/EditorScreen';
import Notice from '../../components/ui/Notice';
import TextField from '../../components/ui/TextField';
import AttendeeField from './AttendeeField';
import OptionRows from './OptionRows';
import RecurrenceRows from './RecurrenceRows';
import ScopeSheet from './ScopeSheet';
import TimeRows from './TimeRows';
import {useEventForm} from './useEventForm';

/** Edits `route.params.event`, or creates an event at `route.params.start`. */
export default function EventEditorScreen({route}) {
  const {t} = useTranslation();
  const {form, scopeSheetProps} = useEventForm(route.params);
  const {
    id,
    isOrganizer = true,
    canInvite = true,
    source = 'manual',
  } = route.params.event ?? {};

  return (
    <EditorScreen
      form={form}
      title={t(id ? 'calendar.editor.edit' : 'calendar.editor.new')}>
      {!isOrganizer && (
        <Notice
          tone="info"
          icon="information-outline"
          message={t('calendar.editor.ownCopy')}
        />
      )}
      {source === 'booking' && (
        <Notice
          tone="info"
          icon="information-outline"
          message={t('calendar.editor.booking')}
        />
      )}
      <TextField
        autoFocus={!id}
        returnKeyType="done"
        label={t('calendar.editor.title')}
        {...form.getTextFieldProps('title')}
      />
      <TimeRows form={form} allowsAllDay={source !== 'booking'} />
      {source === 'manual' && <RecurrenceRows form={form} />}
      {canInvite && <AttendeeField form={form} />}
      <TextField
        returnKeyType="done"
        label={t('calendar.editor.location')}
        {...form.getTextFieldProps('location')}
      />
      <OptionRows form={form} isNew={!id} />
      <TextField
        multiline
        label={t('calendar.editor.notes')}
        {...form.getTextFieldProps('notes')}
      />
      <ScopeSheet title={t('calendar.scope.editTitle')} {...scopeSheetProps} />
    </EditorScreen>
  );
}
