import {createSlice} from '@reduxjs/toolkit';
import {clearUnsentMail} from '../services/sync/commandStorage';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {isRestored: false, userId: null, endReason: null},
  reducers: {
    sessionChanged: (state, {payload: {userId = null, endReason = null}}) => ({
      isRestored: true,
      userId,
      endReason,
    }),
  },
  selectors: {
    selectIsSessionRestored: session => session.isRestored,
    selectUserId: session => session.userId,
    selectSessionEndReason: session => session.endReason,
  },
});

const {sessionChanged} = sessionSlice.actions;

export const {selectIsSessionRestored, selectUserId, selectSessionEndReason} =
  sessionSlice.selectors;

function enterSession(userId) {
  return (dispatch, getState, {queryPersistence}) => {
    if (userId) {
      queryPersistence.openCache(userId);
    }
    dispatch(sessionChanged({userId}));
  };
}

export function restoreSession() {
  return async (dispatch, getState, {sessionStorage}) => {
    const session = await sessionStorage.loadSession();
    dispatch(enterSession(session?.userId));
  };
}

export function startSession(session) {
  return async (dispatch, getState, {sessionStorage}) => {
    await sessionStorage.saveSession(session);
    dispatch(enterSession(session.userId));
  };
}

/** Drops the cached server data. The session and unsent mail stay. */
export function resetCache() {
  return async (dispatch, getState, {queryPersistence}) => {
    await queryPersistence.clearCache();
    dispatch(enterSession(selectUserId(getState())));
  };
}

/**
 * Wipes the user's tokens and cached data. `endReason` is `signedOut`, `expired` or `deleted`.
 * Unsent mail is wiped too, unless the session expired.
 */
export function endSession(endReason) {
  return async (dispatch, getState, dependencies) => {
    const {sessionStorage, queryPersistence, platform} = dependencies;
    const userId = selectUserId(getState());
    await sessionStorage.clearSession();
    dispatch(sessionChanged({endReason}));
    await Promise.all([
      queryPersistence.clearCache(),
      platform.fileTransfer.clearDownloads(),
      endReason !== 'expired' && clearUnsentMail(platform, userId),
    ]);
  };
}
