import {useCallback, useState} from 'react';
import {KeyboardController} from 'react-native-keyboard-controller';

/** The open state of a sheet or dialog. Spread `modalProps` onto it. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => {
    // React Native's Keyboard.dismiss does not reach the rich-text editor.
    KeyboardController.dismiss();
    setIsOpen(true);
  }, []);
  const close = useCallback(() => setIsOpen(false), []);
  return {isOpen, open, close, modalProps: {isVisible: isOpen, onClose: close}};
}
