import {useQuery} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import * as spamService from '../services/spamService';
import {useServiceMutation} from './useServiceMutation';

export function useSpamSettings() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['spam', 'settings'],
    queryFn: () => spamService.fetchSpamSettings(client),
  });
}

export function useSaveSpamSettings() {
  return useServiceMutation(spamService.saveSpamSettings, ['spam']);
}

/** `list` is `blocked` or `allowed`. */
export function useSenderRules(list) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['spam', list],
    queryFn: () => spamService.fetchSenderRules(client, list),
  });
}

export function useAddSenderRule(list) {
  return useServiceMutation(
    (client, address) => spamService.addSenderRule(client, list, address),
    ['spam'],
  );
}

export function useDeleteSenderRule(list) {
  return useServiceMutation(
    (client, ruleId) => spamService.deleteSenderRule(client, list, ruleId),
    ['spam'],
  );
}
