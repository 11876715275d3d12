import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import ColorBar from '../../components/calendar/ColorBar';
import DetailLine from '../../components/calendar/DetailLine';
import Card from '../../components/ui/Card';
import Divider from '../../components/ui/Divider';
import Notice from '../../components/ui/Notice';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {useCalendars} from '../../hooks/useCalendar';
import {useEventFormat} from '../../hooks/useEventFormat';
import {getEventColors} from '../../utils/events';
import AttendeeList from './AttendeeList';

export default function EventDetails({event}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const theme = useTheme();
  const {
    formatTitle,
    listTimeLines,
    formatRecurrence,
    formatReminder,
    formatCalendarName,
  } = useEventFormat();
  const calendar = useCalendars().data?.find(({id}) => id === event.calendarId);
  const {
    canEdit,
    recurrence,
    location,
    notes,
    source,
    isFree,
    reminderMinutes = null,
    attendees = [],
  } = event;

  return (
    <>
      <Card gap="md">
        <Stack horizontal gap="md">
          <ColorBar $color={getEventColors(theme, {source, calendar}).text} />
          <Stack fill gap="xs">
            <Text role="heading" variant="heading" selectable>
              {formatTitle(event)}
            </Text>
            <Text variant="row" color="textSecondary">
              {listTimeLines(event).join('\n')}
            </Text>
          </Stack>
        </Stack>
        <Divider />
        <DetailLine
          icon="repeat"
          text={recurrence && formatRecurrence(recurrence)}
        />
        <DetailLine icon="map-marker-outline" text={location} />
        <DetailLine
          icon="bell-outline"
          text={reminderMinutes !== null && formatReminder(event)}
        />
        <DetailLine
          icon="briefcase-outline"
          text={isFree && t('calendar.event.free')}
        />
        <DetailLine
          icon="web"
          text={source === 'booking' && t('calendar.booked')}
        />
        <DetailLine
          icon="calendar-blank-outline"
          text={calendar && formatCalendarName(calendar)}
        />
        <DetailLine icon="text" text={notes} />
      </Card>
      {!canEdit && (
        <Notice icon="eye-outline" message={t('calendar.event.viewOnly')} />
      )}
      {source === 'outOfOffice' && calendar?.access === 'owner' && (
        <Notice
          tone="info"
          icon="bag-suitcase-outline"
          message={t('calendar.event.outOfOffice')}
          action={{
            label: t('common.change'),
            onPress: () => navigation.replace('OutOfOffice'),
          }}
        />
      )}
      {attendees.length > 0 && <AttendeeList event={event} />}
    </>
  );
}
