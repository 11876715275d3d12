import styled from 'styled-components/native';
import {useIsOnline} from '../../hooks/useIsOnline';
import {getRadius, getSpacing} from '../../theme';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', border: 'primary', color: 'onPrimary'},
  secondary: {background: 'surface', border: 'borderStrong', color: 'text'},
  accent: {background: 'accent', border: 'accent', color: 'onAccent'},
  danger: {background: 'danger', border: 'danger', color: 'onPrimary'},
};

/** While `isLoading`, it shows a spinner and ignores presses. `needsConnection` disables it offline. */
export default function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  needsConnection = false,
  disabled = false,
  ...touchableProps
}) {
  const isOnline = useIsOnline();
  const colors = VARIANTS[variant];
  return (
    <Container
      label={label}
      aria-busy={isLoading}
      disabled={disabled || (needsConnection && !isOnline)}
      onPress={isLoading ? undefined : () => onPress()}
      $colors={colors}
      $size={isCompact ? 'touchTarget' : 'button'}
      {...touchableProps}>
      {isLoading && <Spinner color={colors.color} />}
      {!isLoading && icon && (
        <Icon name={icon} size={20} color={colors.color} />
      )}
      <Text
        shrink
        variant={isCompact ? 'row' : 'body'}
        weight="semibold"
        color={colors.color}
        numberOfLines={1}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${getSpacing('sm')};
  min-height: ${({theme, $size}) => theme.sizes[$size]}px;
  padding: 0 ${getSpacing('lg')};
  border-radius: ${getRadius('control')};
  border-width: 1px;
  border-color: ${({theme, $colors}) => theme.colors[$colors.border]};
  background-color: ${({theme, $colors}) => theme.colors[$colors.background]};
`;
