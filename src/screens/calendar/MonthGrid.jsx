import {isSameDay} from 'date-fns/isSameDay';
import {isWeekend} from 'date-fns/isWeekend';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import Card from '../../components/ui/Card';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {useEventFormat} from '../../hooks/useEventFormat';
import {getRadius, getSize, getSpacing} from '../../theme';
import {
  getEventColors,
  getOccurrenceKey,
  listEventsOnDay,
} from '../../utils/events';
import DayNumber from './DayNumber';

const MAX_DOT_COUNT = 3;
const COLUMNS = [0, 1, 2, 3, 4, 5, 6];

/** Rows of seven days, with `undefined` where a day belongs to another month. */
function splitIntoWeeks(days, firstDayOfWeek) {
  const blankCount = (days[0].getDay() - firstDayOfWeek + 7) % 7;
  return Array.from(
    {length: Math.ceil((blankCount + days.length) / 7)},
    (_, row) => COLUMNS.map(column => days[row * 7 + column - blankCount]),
  );
}

export default function MonthGrid({days, firstDayOfWeek, ...cellProps}) {
  const {formatWeekday} = useEventFormat();
  return (
    <Grid>
      <Weekdays aria-hidden horizontal>
        {COLUMNS.map(column => (
          <Stack key={column} fill>
            <Text
              variant="tag"
              weight="regular"
              color="textSecondary"
              align="center">
              {formatWeekday((firstDayOfWeek + column) % 7, 'narrow')}
            </Text>
          </Stack>
        ))}
      </Weekdays>
      {splitIntoWeeks(days, firstDayOfWeek).map((week, row) => (
        <Stack key={row} horizontal>
          {week.map((day, column) =>
            day ? (
              <DayCell key={column} day={day} {...cellProps} />
            ) : (
              <Stack key={column} fill />
            ),
          )}
        </Stack>
      ))}
    </Grid>
  );
}

function DayCell({day, selectedDay, now, events, onSelectDay}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const {formatFullDay} = useEventFormat();
  const dayEvents = listEventsOnDay(events, day);
  const isSelected = isSameDay(day, selectedDay);
  return (
    <Cell
      label={t('calendar.dayLabel', {
        day: formatFullDay(day),
        count: dayEvents.length,
      })}
      aria-selected={isSelected}
      onPress={() => onSelectDay(day)}>
      <DayNumber
        day={day}
        color={isWeekend(day) ? 'textSecondary' : 'text'}
        isSelected={isSelected}
        isToday={isSameDay(day, now)}
      />
      <Dots horizontal>
        {dayEvents.slice(0, MAX_DOT_COUNT).map(event => (
          <Dot
            key={getOccurrenceKey(event)}
            $color={getEventColors(theme, event).text}
          />
        ))}
      </Dots>
    </Cell>
  );
}

const Grid = styled(Card)`
  padding: ${getSpacing('md')} ${getSpacing('xs')} ${getSpacing('xs')};
`;

const Weekdays = styled(Stack)`
  margin-bottom: ${getSpacing('sm')};
`;

const Cell = styled(Touchable)`
  flex: 1;
  height: ${getSize('touchTarget')};
  align-items: center;
  gap: 2px;
`;

const Dots = styled(Stack)`
  gap: 3px;
`;

const Dot = styled.View`
  width: 5px;
  height: 5px;
  border-radius: ${getRadius('pill')};
  background-color: ${({$color}) => $color};
`;
