import {StyleSheet} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import styled, {useTheme} from 'styled-components/native';
import {useTabBarEdges} from '../../hooks/useBottomInset';
import {getColor, getRadius, getSize, getSpacing} from '../../theme';
import {hideToast, useFooterHeight, useIsToastVisible} from '../../utils/toast';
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
  const duration = useReducedMotion() ? 0 : theme.motionDurationMs;

  // The library follows the keyboard only on iOS.
  return (
    <KeyboardStickyView
      offset={{opened: tabBarEdges.bottom}}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}>
      <Toast
        type="message"
        config={TOAST_CONFIG}
        position="bottom"
        avoidKeyboard={false}
        bottomOffset={tabBarEdges.top + theme.spacing.md}
        animationConfig={{type: 'timing', duration}}
      />
    </KeyboardStickyView>
  );
}

function ToastMessage({message, icon, action, countdownMs, shownAt}) {
  const theme = useTheme();
  const isVisible = useIsToastVisible();
  // The library reads `bottomOffset` once for each toast, and the screen can change under it.
  const marginBottom = Math.max(useFooterHeight() - useTabBarEdges().top, 0);

  function handleAction() {
    hideToast();
    action.onPress();
  }

  // The library keeps a hidden toast mounted off screen.
  return (
    <Container
      testID="toast"
      horizontal
      gap="md"
      aria-hidden={!isVisible}
      style={[theme.shadows.floating, {marginBottom}]}>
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
