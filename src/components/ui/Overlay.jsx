import {useState} from 'react';
import {Platform} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';

const POSITIONS = {
  bottom: {
    justify: 'flex-end',
    animationIn: 'slideInUp',
    animationOut: 'slideOutDown',
  },
  center: {justify: 'center', animationIn: 'fadeIn', animationOut: 'fadeOut'},
};

const FULL_SCREEN_STYLE = {margin: 0};

// react-native-modal reads a duration of 0 as its default of one second.
const INSTANT_DURATION_MS = 1;

/**
 * The modal layer under sheets and dialogs, and the only importer of react-native-modal.
 * iOS presents one modal at a time, so the next one opens from `onHidden`.
 */
export default function Overlay({
  isVisible,
  position,
  onClose,
  onHidden,
  children,
}) {
  const theme = useTheme();
  const frame = useSafeAreaFrame();
  const duration = useReducedMotion()
    ? INSTANT_DURATION_MS
    : theme.motionDurationMs;
  const [wasOpened, setWasOpened] = useState(isVisible);
  const {justify, animationIn, animationOut} = POSITIONS[position];

  // A screen has many sheets that never open, and mounting one takes milliseconds.
  if (!wasOpened) {
    if (isVisible) {
      setWasOpened(true);
    }
    return null;
  }
  // On iOS, `onModalHide` fires while UIKit is still dismissing the view controller.
  const handleHidden = () => onHidden?.();
  const hiddenEventProps =
    Platform.OS === 'ios'
      ? {onDismiss: handleHidden}
      : {onModalHide: handleHidden};

  return (
    <Modal
      style={FULL_SCREEN_STYLE}
      isVisible={isVisible}
      animationIn={animationIn}
      animationOut={animationOut}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropColor={theme.colors.backdrop}
      backdropOpacity={theme.backdropOpacity}
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      navigationBarTranslucent
      statusBarTranslucent
      onBackButtonPress={onClose}
      onBackdropPress={onClose}
      {...hiddenEventProps}>
      <Content
        behavior="padding"
        onAccessibilityEscape={onClose}
        $justify={justify}>
        {children}
      </Content>
    </Modal>
  );
}

const Content = styled(KeyboardAvoidingView)`
  flex: 1;
  justify-content: ${({$justify}) => $justify};
  pointer-events: box-none;
`;
