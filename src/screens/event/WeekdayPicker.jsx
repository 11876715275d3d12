import styled from 'styled-components/native';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {usePlatform} from '../../context/PlatformContext';
import {useEventFormat} from '../../hooks/useEventFormat';
import {getRadius, getSpacing} from '../../theme';

/** Chooses one or more `weekdays`, where 0 is Sunday. */
export default function WeekdayPicker({weekdays, onChange}) {
  const {firstDayOfWeek} = usePlatform().device.getLocale();
  const {formatWeekday} = useEventFormat();

  function toggleWeekday(weekday) {
    const otherWeekdays = weekdays.filter(other => other !== weekday);
    if (otherWeekdays.length > 0) {
      onChange(
        weekdays.includes(weekday)
          ? otherWeekdays
          : [...weekdays, weekday].sort(),
      );
    }
  }

  return (
    <Line horizontal>
      {Array.from({length: 7}, (_, index) => {
        const weekday = (firstDayOfWeek + index) % 7;
        const isSelected = weekdays.includes(weekday);
        return (
          <Option
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday, 'long')}
            aria-checked={isSelected}
            onPress={() => toggleWeekday(weekday)}>
            <Circle $background={isSelected ? 'primary' : 'surfaceMuted'}>
              <Text
                variant="caption"
                weight="semibold"
                color={isSelected ? 'onPrimary' : 'text'}>
                {formatWeekday(weekday, 'narrow')}
              </Text>
            </Circle>
          </Option>
        );
      })}
    </Line>
  );
}

const Line = styled(Stack)`
  padding: 0 ${getSpacing('sm')};
`;

const Option = styled(Touchable)`
  flex: 1;
  align-items: center;
  padding: 10px 0;
`;

const Circle = styled.View`
  width: 34px;
  height: 34px;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('pill')};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;
