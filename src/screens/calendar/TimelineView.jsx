import {useRef} from 'react';
import {ScrollView} from 'react-native';
import {isSameDay} from 'date-fns/isSameDay';
import styled, {useTheme} from 'styled-components/native';
import Divider from '../../components/ui/Divider';
import Skeleton from '../../components/ui/Skeleton';
import SkeletonBlock from '../../components/ui/SkeletonBlock';
import Stack from '../../components/ui/Stack';
import {useFloatingButtonInset} from '../../components/ui/useFloatingButtonInset';
import {getSpacing} from '../../theme';
import AllDayBars from './AllDayBars';
import DayColumn from './DayColumn';
import {GUTTER_WIDTH, HOUR_HEIGHT} from './eventLayout';
import HourLabels from './HourLabels';
import {listPeriodDays} from './periods';
import WeekStrip from './WeekStrip';

const MORNING_HOUR = 8;

/** The day and week views. They open on the current time, or on the morning of another period. */
export default function TimelineView({
  days,
  selectedDay,
  now,
  events,
  isPending,
  firstDayOfWeek,
  onSelectDay,
  onCreate,
}) {
  const theme = useTheme();
  const bottomInset = useFloatingButtonInset();
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const isWeek = days.length > 1;
  const contentStyle = {
    flexDirection: 'row',
    paddingTop: theme.spacing.lg,
    paddingBottom: bottomInset,
  };

  function scrollToFirstHour() {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      const hour = days.some(day => isSameDay(day, now))
        ? Math.max(now.getHours() - 2, 0)
        : MORNING_HOUR;
      scrollRef.current.scrollTo({y: hour * HOUR_HEIGHT, animated: false});
    }
  }

  return (
    <>
      <WeekStrip
        days={listPeriodDays('week', selectedDay, firstDayOfWeek)}
        selectedDay={isWeek ? now : selectedDay}
        now={now}
        inset={isWeek ? GUTTER_WIDTH : 0}
        onSelectDay={onSelectDay}
      />
      <AllDayBars days={days} events={events} />
      <Divider />
      <Stack fill>
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={contentStyle}
          showsVerticalScrollIndicator={false}
          onContentSizeChange={scrollToFirstHour}>
          <HourLabels />
          {days.map((day, index) => (
            <DayColumn
              key={index}
              day={day}
              now={now}
              events={events}
              isNarrow={isWeek}
              onCreate={onCreate}
            />
          ))}
        </ScrollView>
        {isPending && (
          <BlocksSkeleton>
            <SkeletonBlock height={HOUR_HEIGHT} />
            <SkeletonBlock width="60%" height={1.5 * HOUR_HEIGHT} />
            <SkeletonBlock height={HOUR_HEIGHT} />
          </BlocksSkeleton>
        )}
      </Stack>
    </>
  );
}

const BlocksSkeleton = styled(Skeleton)`
  position: absolute;
  top: ${getSpacing('xl')};
  left: ${GUTTER_WIDTH}px;
  right: ${getSpacing('md')};
  gap: ${getSpacing('xxl')};
  pointer-events: none;
`;
