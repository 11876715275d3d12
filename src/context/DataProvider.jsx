import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {Provider as StoreProvider} from 'react-redux';
import {createApiClient} from '../services/api';
import {createQueryClient} from '../services/queryClient';
import {createSessionStorage} from '../services/sessionStorage';
import {createStore, restoreState} from '../store';
import {endSession} from '../store/sessionSlice';
import {ApiClientContext} from './ApiClientContext';
import {PlatformContext} from './PlatformContext';

function createDataLayer(platform, apiUrl) {
  const sessionStorage = createSessionStorage(platform);
  const queryClient = createQueryClient();
  const store = createStore({platform, sessionStorage, queryClient});
  const client = createApiClient({
    apiUrl,
    sessionStorage,
    fileTransfer: platform.fileTransfer,
    onSessionExpired: () => store.dispatch(endSession('expired')),
  });
  return {store, queryClient, client};
}

/** Provides the device services, the API client, the query cache and the store. */
export default function DataProvider({platform, apiUrl, children}) {
  const [{store, queryClient, client}] = useState(() =>
    createDataLayer(platform, apiUrl),
  );

  useEffect(() => {
    store.dispatch(restoreState());
    return () => queryClient.clear();
  }, [store, queryClient]);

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
