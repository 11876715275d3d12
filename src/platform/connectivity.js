import NetInfo from '@react-native-community/netinfo';

// NetInfo's own reachability check calls a third party. The app probes its server instead.
NetInfo.configure({reachabilityShouldRun: () => false});

export const connectivity = {
  /** Calls `listener(hasNetwork)` soon, then on each change. Returns the function that unsubscribes. */
  subscribe: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
