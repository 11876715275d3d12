import {isSameDay} from 'date-fns/isSameDay';
import {setHours} from 'date-fns/setHours';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {useDateFormat} from '../../hooks/useDateFormat';
import {getColor, getRadius} from '../../theme';
import {getOccurrenceKey} from '../../utils/events';
import EventBlock from './EventBlock';
import {
  HOURS,
  HOUR_HEIGHT,
  getMinuteOfDay,
  getMinuteOffset,
  layOutBlocks,
} from './eventLayout';

/** One day's hours and events. Without `onCreate`, free time cannot be pressed. */
export default function DayColumn({day, now, events, isNarrow, onCreate}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {formatDay, formatTime} = useDateFormat();

  const getHourStyle = ({pressed}) => ({
    height: HOUR_HEIGHT,
    borderTopWidth: 1,
    borderLeftWidth: isNarrow ? 1 : 0,
    borderColor: colors.border,
    backgroundColor: pressed ? colors.infoBackground : colors.transparent,
  });

  // A screen reader would have to pass 168 of them in a week, so only the day view offers its hours.
  const getAccessibilityProps = hour =>
    isNarrow
      ? {accessible: false, 'aria-hidden': true, tabIndex: -1}
      : {
          role: 'button',
          'aria-label': t('calendar.createAt', {
            day: formatDay(day),
            time: formatTime(setHours(day, hour)),
          }),
        };

  return (
    <Column>
      {HOURS.map(hour => (
        <Pressable
          key={hour}
          {...getAccessibilityProps(hour)}
          disabled={!onCreate}
          style={getHourStyle}
          onPress={() => onCreate(setHours(day, hour))}
        />
      ))}
      <Blocks $rightInset={isNarrow ? 0 : 10}>
        {layOutBlocks(events, day).map(
          ({event, start, end, lane, laneCount}) => (
            <EventBlock
              key={getOccurrenceKey(event)}
              event={event}
              isNarrow={isNarrow}
              frame={{
                top: getMinuteOffset(start),
                height: getMinuteOffset(end - start),
                left: `${(100 * lane) / laneCount}%`,
                width: `${100 / laneCount}%`,
              }}
            />
          ),
        )}
      </Blocks>
      {isSameDay(day, now) && (
        <NowLine
          testID="now-line"
          style={{top: getMinuteOffset(getMinuteOfDay(now))}}>
          <NowDot />
        </NowLine>
      )}
    </Column>
  );
}

const Column = styled.View`
  flex: 1;
`;

const Blocks = styled.View`
  position: absolute;
  top: 0;
  bottom: 0;
  left: 1px;
  right: ${({$rightInset}) => $rightInset}px;
  pointer-events: box-none;
`;

const NowLine = styled.View`
  position: absolute;
  left: 0;
  right: 0;
  height: 2px;
  background-color: ${getColor('badge')};
  pointer-events: none;
`;

const NowDot = styled.View`
  width: 8px;
  height: 8px;
  margin: -3px 0 0 -4px;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('badge')};
`;
