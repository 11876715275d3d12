import {createContext, useContext} from 'react';

export const SyncContext = createContext(null);

/** Returns the signed-in user's `{queue, uploader}`. */
export function useSync() {
  return useContext(SyncContext);
}
