import {useKeyboardState} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import styled, {useTheme} from 'styled-components/native';
import {useTabBarEdges} from '../../hooks/useBottomInset';
import {getColor, getRadius, getSize, getSpacing} from '../../theme';
import {hideToast, useIsToastVisible} from '../../utils/toast';
import Countdown from './Countdown';
import Icon from './Icon';
import Stack from './Stack';
import Text from './Text';
import TextButton from './TextButton';

const TOAST_CONFIG = {
  message: ({text1, props}) => <ToastMessage message={text1} {...props} />,
};

/** Draws the toasts of `showToast`. Mounted once, above the navigator. */
export default function ToastHost() {
  const theme = useTheme();
  const tabBarEdges = useTabBarEdges();
  const keyboardHeight = useKeyboardState(({isVisible, height}) =>
    isVisible ? height : 0,
  );
  const duration = useReducedMotion() ? 0 : theme.motionDurationMs;
  // Above the keyboard, the tab bar's height clears a form's footer.
  const bottomOffset =
    Math.max(tabBarEdges.top, keyboardHeight + theme.sizes.tabBar) +
    theme.spacing.md;

  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      // The library follows the keyboard only on iOS.
      avoidKeyboard={false}
      bottomOffset={bottomOffset}
      animationConfig={{type: 'timing', duration}}
    />
  );
}

function ToastMessage({message, icon, action, countdownMs, shownAt}) {
  const theme = useTheme();
  const isVisible = useIsToastVisible();

  function handleAction() {
    hideToast();
    action.onPress();
  }

  // The library keeps a hidden toast mounted off screen.
  return (
    <Container
      horizontal
      gap="md"
      aria-hidden={!isVisible}
      style={theme.shadows.floating}>
      {isVisible && countdownMs > 0 && (
        <Countdown key={shownAt} startedAt={shownAt} durationMs={countdownMs} />
      )}
      {icon && <Icon name={icon} color="accent" />}
      <Text fill variant="row" color="onSolid" numberOfLines={3}>
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          variant="row"
          color="accent"
          disabled={!isVisible}
          onPress={handleAction}
        />
      )}
    </Container>
  );
}

const Container = styled(Stack)`
  align-self: stretch;
  min-height: ${getSize('toast')};
  margin: 0 ${getSpacing('lg')};
  padding: 6px ${getSpacing('lg')};
  border-radius: ${getRadius('card')};
  background-color: ${getColor('toast')};
`;
