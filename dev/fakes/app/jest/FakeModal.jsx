import {createElement, useEffect, useRef} from 'react';
import {Platform} from 'react-native';

/** Like the Jest preset's Modal, but on iOS it calls `onDismiss` once hidden, as the native one does. */
export default function FakeModal(props) {
  const {visible = true, onDismiss} = props;
  const wasVisibleRef = useRef(visible);

  useEffect(() => {
    const wasHidden = wasVisibleRef.current && !visible;
    wasVisibleRef.current = visible;
    if (wasHidden && Platform.OS === 'ios') {
      onDismiss?.();
    }
  }, [visible, onDismiss]);

  return visible ? createElement('Modal', props) : null;
}
