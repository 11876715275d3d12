import styled from 'styled-components/native';
import {TONES, getRadius, getSpacing} from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** A long `label` is truncated, and `suffix` after it is not. */
export default function Tag({label, suffix, icon, tone = 'neutral'}) {
  const {color, background} = TONES[tone];
  return (
    <Container $background={background}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text shrink variant="tag" color={color} numberOfLines={1}>
        {label}
      </Text>
      {Boolean(suffix) && (
        <Text variant="tag" color={color}>
          {suffix}
        </Text>
      )}
    </Container>
  );
}

const Container = styled.View`
  flex-direction: row;
  flex-shrink: 1;
  max-width: 100%;
  align-items: center;
  gap: ${getSpacing('xs')};
  padding: 3px ${getSpacing('sm')};
  border-radius: ${getRadius('tag')};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;
