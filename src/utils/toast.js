import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';
import Toast from 'react-native-toast-message';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

const listeners = new Set();
let isToastVisible = false;
let currentFooter = null;

function notifyListeners() {
  listeners.forEach(listener => listener());
}

function setToastVisible(isVisible) {
  isToastVisible = isVisible;
  notifyListeners();
}

function subscribeToChanges(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useIsToastVisible() {
  return useSyncExternalStore(subscribeToChanges, () => isToastVisible);
}

/** Keeps toasts above `footer`, which is `{height}`. Returns the function that unregisters it. */
export function registerFooter(footer) {
  currentFooter = footer;
  notifyListeners();
  return () => {
    // The next screen can register its footer before this one unmounts.
    if (currentFooter === footer) {
      currentFooter = null;
      notifyListeners();
    }
  };
}

export function useFooterHeight() {
  return useSyncExternalStore(
    subscribeToChanges,
    () => currentFooter?.height ?? 0,
  );
}

/**
 * Shows `message` above the tab bar or footer, replacing the current toast. `action` is
 * `{label, onPress}`. With `countdownMs`, it stays that long and shows the seconds left.
 */
export function showToast(message, {icon, action, countdownMs} = {}) {
  const defaultDurationMs = action ? DURATION_WITH_ACTION_MS : DURATION_MS;
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    visibilityTime: countdownMs ?? defaultDurationMs,
    props: {icon, action, countdownMs, shownAt: Date.now()},
    onShow: () => setToastVisible(true),
    onHide: () => setToastVisible(false),
  });
}

export function showErrorToast(error, {action} = {}) {
  showToast(error.message, {icon: 'alert-circle-outline', action});
}

export function hideToast() {
  Toast.hide();
}
