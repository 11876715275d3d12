import {createContext, useContext} from 'react';

export const ApiClientContext = createContext(null);

/** Returns the client from `createApiClient`, the first argument of every service function. */
export function useApiClient() {
  return useContext(ApiClientContext);
}
