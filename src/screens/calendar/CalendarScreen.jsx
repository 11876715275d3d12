import {parseISO} from 'date-fns/parseISO';
import {startOfDay} from 'date-fns/startOfDay';
import {useTranslation} from 'react-i18next';
import FloatingButton from '../../components/ui/FloatingButton';
import Screen from '../../components/ui/Screen';
import {usePlatform} from '../../context/PlatformContext';
import {useEvents} from '../../hooks/useCalendar';
import {useCalendarPreferences} from '../../hooks/useCalendarPreferences';
import {useIsOnline} from '../../hooks/useIsOnline';
import {formatIsoDate} from '../../utils/events';
import CalendarHeader from './CalendarHeader';
import LoadFailureNotice from './LoadFailureNotice';
import MonthView from './MonthView';
import PeriodSwiper from './PeriodSwiper';
import {addPeriods, getDefaultStart, listPeriodDays} from './periods';
import TimelineView from './TimelineView';
import {useNow} from './useNow';

/** Shows the period around `route.params.date`, which is `YYYY-MM-DD`, or around today. */
export default function CalendarScreen({navigation, route}) {
  const {t} = useTranslation();
  const {firstDayOfWeek} = usePlatform().device.getLocale();
  const {view, setView} = useCalendarPreferences();
  const isOnline = useIsOnline();
  const now = useNow();
  const selectedDay = route.params?.date
    ? parseISO(route.params.date)
    : startOfDay(now);
  const days = listPeriodDays(view, selectedDay, firstDayOfWeek);
  const {events, isPending, failedQueries} = useEvents({
    start: days[0],
    end: days.at(-1),
  });

  const selectDay = day =>
    navigation.setParams({date: day && formatIsoDate(day)});
  const createEvent = start =>
    navigation.navigate('EventEditor', {start: start.toISOString()});
  const viewProps = {
    days,
    selectedDay,
    now,
    events,
    isPending,
    firstDayOfWeek,
    onSelectDay: selectDay,
    onCreate: isOnline ? createEvent : undefined,
  };

  function openDay(day) {
    selectDay(day);
    setView('day');
  }

  return (
    <Screen
      layout="list"
      background={view === 'month' ? 'background' : 'surface'}
      offlineMessage={t('calendar.offline')}
      header={
        <CalendarHeader selectedDay={selectedDay} onSelectDay={selectDay} />
      }
      overlay={
        isOnline && (
          <FloatingButton
            icon="plus"
            label={t('calendar.editor.new')}
            onPress={() => createEvent(getDefaultStart(selectedDay, now))}
          />
        )
      }>
      <LoadFailureNotice queries={failedQueries} />
      <PeriodSwiper
        onSwipe={direction =>
          selectDay(addPeriods(view, selectedDay, direction))
        }>
        {view === 'month' ? (
          <MonthView {...viewProps} isComplete={failedQueries.length === 0} />
        ) : (
          <TimelineView {...viewProps} onSelectDay={openDay} />
        )}
      </PeriodSwiper>
    </Screen>
  );
}
