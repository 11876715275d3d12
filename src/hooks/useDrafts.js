import {useCallback, useMemo} from 'react';
import {useNavigation} from '@react-navigation/native';
import {
  keepPreviousData,
  queryOptions,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useStore} from 'react-redux';
import {useApiClient} from '../context/ApiClientContext';
import {useSync} from '../context/SyncContext';
import {isConnectionError} from '../services/ApiError';
import {fetchContacts, fetchDraft} from '../services/draftService';
import {selectCommands} from '../store/commandsSlice';
import {createDraft} from '../utils/drafts';
import {showErrorToast} from '../utils/toast';
import {MAIL_KEYS} from './mailCache';
import {useDebouncedValue} from './useDebouncedValue';

const CONTACT_SEARCH_DELAY_MS = 120;

export function getDraftOptions(client, messageId) {
  return queryOptions({
    queryKey: [...MAIL_KEYS.drafts, messageId],
    queryFn: () => fetchDraft(client, messageId),
  });
}

/** Editing an outdated copy would overwrite another device's changes, so the cache comes second. */
function fetchCurrentDraft(client, queryClient, messageId) {
  return fetchDraft(client, messageId).catch(error =>
    isConnectionError(error)
      ? queryClient.ensureQueryData(getDraftOptions(client, messageId))
      : Promise.reject(error),
  );
}

/** Each function resolves once the change is stored on the device. */
export function useDraftActions() {
  const {queue, uploader} = useSync();
  return useMemo(
    () => ({
      saveDraft: draft =>
        queue.enqueueCommand('saveDraft', {draftId: draft.id, draft}),
      sendDraft: (draft, sendAt) =>
        queue.enqueueCommand('sendMessage', {draftId: draft.id, draft, sendAt}),
      async discardDraft(draft) {
        await queue.enqueueCommand('deleteDraft', {draftId: draft.id});
        draft.attachments.forEach(uploader.cancelUpload);
        uploader.removeCopiesOf(draft);
      },
    }),
    [queue, uploader],
  );
}

/** Returns a function that resolves with the editable fields of a message written in this mailbox. */
export function useLoadDraft() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const store = useStore();
  return useCallback(
    async messageId => {
      const queuedCommand = selectCommands(store.getState()).find(
        ({payload}) => payload.draft?.id === messageId,
      );
      return (
        queuedCommand?.payload.draft ??
        createDraft(await fetchCurrentDraft(client, queryClient, messageId))
      );
    },
    [client, queryClient, store],
  );
}

export function useOpenDraft() {
  const navigation = useNavigation();
  const loadDraft = useLoadDraft();
  return useCallback(
    draftId =>
      loadDraft(draftId).then(
        draft => navigation.navigate('Compose', {draft}),
        showErrorToast,
      ),
    [loadDraft, navigation],
  );
}

/** Returns the past correspondents and teammates who match `text`, as `[{address, name}]`. */
export function useContactSuggestions(text) {
  const client = useApiClient();
  const searchText = useDebouncedValue(text.trim(), CONTACT_SEARCH_DELAY_MS);
  const {data = []} = useQuery({
    queryKey: ['contacts', searchText],
    queryFn: () => fetchContacts(client, searchText),
    enabled: searchText !== '',
    placeholderData: keepPreviousData,
    meta: {isMemoryOnly: true},
  });
  return text.trim() === '' || searchText === '' ? [] : data;
}
