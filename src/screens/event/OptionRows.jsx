import {useTranslation} from 'react-i18next';
import ChoiceRow from '../../components/ChoiceRow';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Switch from '../../components/ui/Switch';
import {useCalendars} from '../../hooks/useCalendar';
import {useEventFormat} from '../../hooks/useEventFormat';

const TIMED_REMINDER_MINUTES = [null, 0, 10, 30, 60, 1440];
const ALL_DAY_REMINDER_MINUTES = [null, 0, 1440, 7 * 1440];

/** The reminder, whether the event blocks time, and for a new event its calendar. */
export default function OptionRows({form, isNew}) {
  const {t} = useTranslation();
  const {formatReminder, formatCalendarName} = useEventFormat();
  const calendars =
    useCalendars().data?.filter(({access}) => access !== 'view') ?? [];
  const {isAllDay, isFree, calendarId} = form.values;

  const reminderOptions = (
    isAllDay ? ALL_DAY_REMINDER_MINUTES : TIMED_REMINDER_MINUTES
  ).map(reminderMinutes => ({
    label: formatReminder({reminderMinutes, isAllDay}),
    onPress: () => form.setFieldValue('reminderMinutes', reminderMinutes),
  }));
  const calendarOptions = calendars.map(calendar => ({
    label: formatCalendarName(calendar),
    onPress: () => form.setFieldValue('calendarId', calendar.id),
  }));

  return (
    <RowGroup hasIcons={false}>
      {isNew && calendars.length > 1 && (
        <ChoiceRow
          title={t('calendar.title')}
          value={formatCalendarName(
            calendars.find(({id}) => id === calendarId) ?? calendars[0],
          )}
          options={calendarOptions}
        />
      )}
      <ChoiceRow
        title={t('calendar.reminder.title')}
        value={formatReminder(form.values)}
        options={reminderOptions}
      />
      <Row
        title={t('calendar.editor.free')}
        subtitle={t('calendar.editor.freeHint')}
        trailing={
          <Switch
            label={t('calendar.editor.free')}
            value={isFree}
            onValueChange={value => form.setFieldValue('isFree', value)}
          />
        }
      />
    </RowGroup>
  );
}
