import {useCallback} from 'react';
import {useQueryClient} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import {undoSend} from '../services/draftService';
import {createDraft} from '../utils/drafts';
import {invalidateMail} from './mailCache';

/** Returns a function that takes back a pending or scheduled message and resolves with its draft. */
export function useUndoSend() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useCallback(
    async message => {
      try {
        return createDraft(await undoSend(client, message.id));
      } finally {
        invalidateMail(queryClient, {threadIds: [message.threadId]});
      }
    },
    [client, queryClient],
  );
}
