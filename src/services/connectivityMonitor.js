import axios from 'axios';
import {
  connectivityChanged,
  selectHasNetwork,
} from '../store/connectivitySlice';
import {getRetryDelayMs} from '../utils/backoff';
import {REQUEST_TIMEOUT_MS} from './api';

/**
 * Keeps the connectivity slice current. The device reports its network; the server counts as
 * unreachable once `GET /health` fails too, and is then probed until it answers.
 */
export function createConnectivityMonitor({apiUrl, connectivity, store}) {
  let isStarted = false;
  let isProbing = false;
  let failureCount = 0;
  let probeTimer = null;

  async function probeServer() {
    if (!isStarted || isProbing || !selectHasNetwork(store.getState())) {
      return;
    }
    isProbing = true;
    clearTimeout(probeTimer);
    const isServerReachable = await axios
      .get(`${apiUrl}/health`, {timeout: REQUEST_TIMEOUT_MS})
      .then(
        () => true,
        () => false,
      );
    isProbing = false;
    store.dispatch(connectivityChanged({isServerReachable}));
    if (isStarted && !isServerReachable) {
      probeTimer = setTimeout(probeServer, getRetryDelayMs(failureCount++));
    } else {
      failureCount = 0;
    }
  }

  /** Returns the function that stops it. */
  function startMonitor() {
    isStarted = true;
    const unsubscribe = connectivity.subscribe(hasNetwork => {
      store.dispatch(connectivityChanged({hasNetwork}));
      probeServer();
    });
    return () => {
      isStarted = false;
      clearTimeout(probeTimer);
      unsubscribe();
    };
  }

  return {startMonitor, probeServer};
}
