import {createSlice} from '@reduxjs/toolkit';

const PREFERENCES_KEY = 'preferences';

/** Settings that belong to the device and survive a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    appearance: 'system',
    calendarView: 'day',
    hiddenCalendarIds: [],
    pendingSignUp: null,
    recoveryPromptSkippedBy: null,
  },
  reducers: {
    preferencesChanged: (state, {payload}) => ({...state, ...payload}),
  },
  selectors: {
    selectAppearance: preferences => preferences.appearance,
    selectCalendarView: preferences => preferences.calendarView,
    selectHiddenCalendarIds: preferences => preferences.hiddenCalendarIds,
    selectPendingSignUp: preferences => preferences.pendingSignUp,
    selectIsRecoveryPromptSkipped: (preferences, userId) =>
      preferences.recoveryPromptSkippedBy === userId,
  },
});

const {preferencesChanged} = preferencesSlice.actions;

export const {
  selectAppearance,
  selectCalendarView,
  selectHiddenCalendarIds,
  selectIsRecoveryPromptSkipped,
  selectPendingSignUp,
} = preferencesSlice.selectors;

/** Keeps the defaults when the stored preferences are missing or unreadable. */
export function restorePreferences() {
  return async (dispatch, getState, {platform}) => {
    const preferences = await platform.storage
      .getItem(PREFERENCES_KEY)
      .then(JSON.parse)
      .catch(() => null);
    dispatch(preferencesChanged(preferences));
  };
}

export function updatePreferences(changes) {
  return async (dispatch, getState, {platform}) => {
    dispatch(preferencesChanged(changes));
    const json = JSON.stringify(getState().preferences);
    await platform.storage.setItem(PREFERENCES_KEY, json);
  };
}
