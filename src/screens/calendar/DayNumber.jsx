import styled from 'styled-components/native';
import Text from '../../components/ui/Text';
import {getRadius} from '../../theme';

const SELECTED_COLORS = {text: 'onPrimary', background: 'primary'};
const TODAY_COLORS = {text: 'info', background: 'infoBackground'};

export default function DayNumber({
  day,
  isSelected,
  isToday,
  color = 'text',
  weight,
}) {
  const emphasis = (isSelected && SELECTED_COLORS) || (isToday && TODAY_COLORS);
  const colors = emphasis || {text: color, background: 'transparent'};
  return (
    <Circle $background={colors.background}>
      <Text
        variant="row"
        weight={emphasis ? 'semibold' : weight}
        color={colors.text}
        maxFontSizeMultiplier={1.3}>
        {day.getDate()}
      </Text>
    </Circle>
  );
}

const Circle = styled.View`
  width: 32px;
  height: 32px;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: ${getRadius('pill')};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;
