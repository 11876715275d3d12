import {isSameDay} from 'date-fns/isSameDay';
import styled from 'styled-components/native';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {useEventFormat} from '../../hooks/useEventFormat';
import {getSpacing} from '../../theme';
import DayNumber from './DayNumber';

export default function WeekStrip({
  days,
  selectedDay,
  now,
  inset,
  onSelectDay,
}) {
  const {formatFullDay, formatWeekday} = useEventFormat();
  return (
    <Strip $inset={inset}>
      {days.map(day => (
        <Day
          key={day.getDay()}
          label={formatFullDay(day)}
          aria-selected={isSameDay(day, selectedDay)}
          onPress={() => onSelectDay(day)}>
          <Text
            variant="tab"
            weight="regular"
            color="textSecondary"
            numberOfLines={1}>
            {formatWeekday(day.getDay(), 'short')}
          </Text>
          <DayNumber
            day={day}
            weight="semibold"
            isSelected={isSameDay(day, selectedDay)}
            isToday={isSameDay(day, now)}
          />
        </Day>
      ))}
    </Strip>
  );
}

const Strip = styled.View`
  flex-direction: row;
  padding-left: ${({$inset}) => $inset}px;
`;

const Day = styled(Touchable)`
  flex: 1;
  align-items: center;
  gap: 2px;
  padding: ${getSpacing('sm')} 0;
`;
