import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import * as spamService from '../services/spamService';

const SETTINGS_KEY = ['spam', 'settings'];
const SENDER_RULES_KEY = ['spam', 'senderRules'];

export function useSpamSettings() {
  const client = useApiClient();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => spamService.fetchSpamSettings(client),
  });
}

export function useSaveSpamSettings() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    scope: {id: 'spamSettings'},
    mutationFn: settings => spamService.saveSpamSettings(client, settings),
    onSuccess: settings => queryClient.setQueryData(SETTINGS_KEY, settings),
  });
}

/** `list` is `blocked` or `allowed`. */
export function useSenderRules(list) {
  const client = useApiClient();
  return useQuery({
    queryKey: [...SENDER_RULES_KEY, list],
    queryFn: () => spamService.fetchSenderRules(client, list),
    // "Not spam" changes the lists without passing through these hooks.
    staleTime: 0,
  });
}

function useSenderRuleMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: SENDER_RULES_KEY}),
  });
}

export function useAddSenderRule(list) {
  const client = useApiClient();
  return useSenderRuleMutation(address =>
    spamService.addSenderRule(client, list, address),
  );
}

export function useDeleteSenderRule(list) {
  const client = useApiClient();
  return useSenderRuleMutation(ruleId =>
    spamService.deleteSenderRule(client, list, ruleId),
  );
}
