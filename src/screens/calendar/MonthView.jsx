import {ScrollView} from 'react-native';
import {isSameDay} from 'date-fns/isSameDay';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import ListSkeleton from '../../components/ui/ListSkeleton';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import {useFloatingButtonInset} from '../../components/ui/useFloatingButtonInset';
import {useEventFormat} from '../../hooks/useEventFormat';
import {getOccurrenceKey, listEventsOnDay} from '../../utils/events';
import AgendaRow from './AgendaRow';
import MonthGrid from './MonthGrid';
import {getDefaultStart} from './periods';

/** The month's grid above the events of the selected day. Unless `isComplete`, events are missing. */
export default function MonthView({
  isPending,
  isComplete,
  onCreate,
  ...gridProps
}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const bottomInset = useFloatingButtonInset();
  const {formatFullDay} = useEventFormat();
  const {events, selectedDay, now} = gridProps;
  const dayEvents = listEventsOnDay(events, selectedDay);
  const day = formatFullDay(selectedDay);
  const contentStyle = {
    gap: theme.spacing.md,
    padding: theme.spacing.md,
    paddingBottom: bottomInset,
  };

  return (
    <ScrollView contentContainerStyle={contentStyle}>
      <MonthGrid {...gridProps} />
      {isPending && <ListSkeleton rowCount={3} />}
      {!isPending && isComplete && (
        <RowGroup
          hasIcons={false}
          title={
            isSameDay(selectedDay, now) ? t('calendar.todayTitle', {day}) : day
          }>
          {dayEvents.map(event => (
            <AgendaRow
              key={getOccurrenceKey(event)}
              event={event}
              day={selectedDay}
            />
          ))}
          {dayEvents.length === 0 && (
            <Row
              icon="calendar-blank-outline"
              tone="info"
              title={t('calendar.emptyDay')}
              subtitle={onCreate && t('calendar.emptyDayHint')}
              hasChevron={false}
              onPress={
                onCreate && (() => onCreate(getDefaultStart(selectedDay, now)))
              }
            />
          )}
        </RowGroup>
      )}
    </ScrollView>
  );
}
