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
  let abortController = null;

  async function probeServer() {
    if (!isStarted || isProbing || !selectHasNetwork(store.getState())) {
      return;
    }
    isProbing = true;
    clearTimeout(probeTimer);
    const isServerReachable = await axios
      .get(`${apiUrl}/health`, {
        timeout: REQUEST_TIMEOUT_MS,
        signal: abortController.signal,
      })
      .then(
        () => true,
        () => false,
      );
    isProbing = false;
    if (!isStarted) {
      return;
    }
    store.dispatch(connectivityChanged({isServerReachable}));
    if (isServerReachable) {
      failureCount = 0;
    } else {
      probeTimer = setTimeout(probeServer, getRetryDelayMs(failureCount++));
    }
  }

  /** Returns the function that stops it. */
  function startMonitor() {
    isStarted = true;
    abortController = new AbortController();
    const unsubscribe = connectivity.subscribe(hasNetwork => {
      store.dispatch(connectivityChanged({hasNetwork}));
      probeServer();
    });
    return () => {
      isStarted = false;
      abortController.abort();
      clearTimeout(probeTimer);
      unsubscribe();
    };
  }

  return {startMonitor, probeServer};
}
