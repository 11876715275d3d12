import styled from 'styled-components/native';
import {TONES, getRadius, getSpacing} from '../../theme';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';
import TextButton from './TextButton';

/**
 * An inline banner. `action` is `{label, onPress}` beside the text; `children` go below it.
 * `isInset` gives it margins where its parent has no padding.
 */
export default function Notice({
  tone = 'neutral',
  icon,
  title,
  message,
  action,
  isInset = false,
  style,
  children,
}) {
  const {color, background} = TONES[tone];
  return (
    <Container $background={background} $isInset={isInset} style={style}>
      <Stack horizontal gap="sm">
        <Content horizontal fill gap="sm" align="flex-start">
          {icon && <Icon name={icon} size={18} color={color} />}
          <Stack
            fill
            role={tone === 'danger' ? 'alert' : undefined}
            aria-live="polite">
            {Boolean(title) && (
              <Text variant="detail" weight="semibold" color={color}>
                {title}
              </Text>
            )}
            {Boolean(message) && (
              <Text variant="caption" color={color}>
                {message}
              </Text>
            )}
          </Stack>
        </Content>
        {action && (
          <TextButton
            label={action.label}
            color={tone === 'neutral' ? 'info' : color}
            onPress={() => action.onPress()}
          />
        )}
      </Stack>
      {children}
    </Container>
  );
}

const Container = styled.View`
  margin: ${({theme, $isInset}) => ($isInset ? theme.spacing.md : 0)}px;
  margin-bottom: 0;
  padding: 0 ${getSpacing('md')};
  border-radius: ${getRadius('control')};
  background-color: ${({theme, $background}) => theme.colors[$background]};
`;

const Content = styled(Stack)`
  padding: 10px 0;
`;
