import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {commandsSlice} from './commandsSlice';
import {connectivitySlice} from './connectivitySlice';
import {preferencesSlice, restorePreferences} from './preferencesSlice';
import {restoreSession, sessionSlice} from './sessionSlice';
import {uploadsSlice} from './uploadsSlice';

// The development checks time themselves by the wall clock, so any pause of the process would warn.
const CHECK_OPTIONS = {warnAfter: Infinity};

/** `dependencies` (`{platform, sessionStorage, queryPersistence}`) is the third argument of every thunk. */
export function createStore(dependencies) {
  return configureStore({
    reducer: combineSlices(
      connectivitySlice,
      sessionSlice,
      preferencesSlice,
      commandsSlice,
      uploadsSlice,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: dependencies},
        immutableCheck: CHECK_OPTIONS,
        serializableCheck: CHECK_OPTIONS,
      }),
  });
}

/** Restores the session last, because the first screen renders as soon as it is known. */
export function restoreState() {
  return async dispatch => {
    await dispatch(restorePreferences());
    await dispatch(restoreSession());
  };
}
