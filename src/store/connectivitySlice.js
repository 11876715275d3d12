import {createSlice} from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: {hasNetwork: true, isServerReachable: true},
  reducers: {
    connectivityChanged: (state, {payload}) => ({...state, ...payload}),
  },
  selectors: {
    selectHasNetwork: connectivity => connectivity.hasNetwork,
    selectIsOnline: ({hasNetwork, isServerReachable}) =>
      hasNetwork && isServerReachable,
  },
});

export const {connectivityChanged} = connectivitySlice.actions;

export const {selectHasNetwork, selectIsOnline} = connectivitySlice.selectors;
