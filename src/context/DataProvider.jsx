import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import {createApiClient} from '../services/api';
import {createQueryPersistence} from '../services/cache/queryPersistence';
import {createConnectivityMonitor} from '../services/connectivityMonitor';
import {createQueryClient} from '../services/queryClient';
import {createSessionStorage} from '../services/sessionStorage';
import {createStore, restoreState} from '../store';
import {selectHasNetwork} from '../store/connectivitySlice';
import {endSession} from '../store/sessionSlice';
import {ApiClientContext} from './ApiClientContext';
import {PlatformContext} from './PlatformContext';

function createDataLayer(platform, apiUrl) {
  const sessionStorage = createSessionStorage(platform);
  const queryClient = createQueryClient();
  const queryPersistence = createQueryPersistence(platform, queryClient);
  const store = createStore({platform, sessionStorage, queryPersistence});
  const monitor = createConnectivityMonitor({
    apiUrl,
    connectivity: platform.connectivity,
    store,
  });
  const client = createApiClient({
    apiUrl,
    sessionStorage,
    fileTransfer: platform.fileTransfer,
    hasNetwork: () => selectHasNetwork(store.getState()),
    onConnectionError: monitor.probeServer,
    onSessionExpired: () => store.dispatch(endSession('expired')),
  });
  return {store, queryClient, queryPersistence, client, monitor};
}

/** Provides the device services, the API client, the query cache and the store. */
export default function DataProvider({platform, apiUrl, children}) {
  const [{store, queryClient, queryPersistence, client, monitor}] = useState(
    () => createDataLayer(platform, apiUrl),
  );

  useEffect(() => monitor.startMonitor(), [monitor]);

  useEffect(() => {
    store.dispatch(restoreState());
    // Android can unmount the app and mount it again in one process.
    return queryPersistence.closeCache;
  }, [store, queryPersistence]);

  return (
    <PlatformContext value={platform}>
      <ApiClientContext value={client}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            {children}
          </QueryClientProvider>
        </StoreProvider>
      </ApiClientContext>
    </PlatformContext>
  );
}
