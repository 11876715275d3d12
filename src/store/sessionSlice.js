import {createSlice} from '@reduxjs/toolkit';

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

export function restoreSession() {
  return async (dispatch, getState, {sessionStorage}) => {
    const session = await sessionStorage.loadSession();
    dispatch(sessionChanged({userId: session?.userId}));
  };
}

export function startSession(session) {
  return async (dispatch, getState, {sessionStorage}) => {
    await sessionStorage.saveSession(session);
    dispatch(sessionChanged({userId: session.userId}));
  };
}

/** Wipes the user's tokens and cached data. `endReason` is `signedOut`, `expired` or `deleted`. */
export function endSession(endReason) {
  return async (dispatch, getState, dependencies) => {
    const {sessionStorage, queryClient, platform} = dependencies;
    await sessionStorage.clearSession();
    dispatch(sessionChanged({endReason}));
    queryClient.clear();
    await platform.fileTransfer.clearDownloads();
  };
}
