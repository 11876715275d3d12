import styled from 'styled-components/native';
import {TONES, getRadius, getSpacing} from '../../theme';
import Icon from './Icon';
import Text from './Text';

export default function Tag({label, icon, tone = 'neutral'}) {
  const {color, background} = TONES[tone];
  return (
    <Container $background={background}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Label variant="tag" color={color} numberOfLines={1}>
        {label}
      </Label>
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: ${getSpacing('xs')};
  padding: 3px ${getSpacing('sm')};
  border-radius: ${getRadius('tag')};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;

const Label = styled(Text)`
  flex-shrink: 1;
`;
