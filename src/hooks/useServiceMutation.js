import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import {invalidateQueries} from '../services/queryClient';

/** Wraps `callService(client, variables)` in a mutation that resolves once `topics` are refetched. */
export function useServiceMutation(callService, topics = []) {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: variables => callService(client, variables),
    onSuccess: () =>
      Promise.all(
        topics.map(topic =>
          invalidateQueries(queryClient, {queryKey: [topic]}),
        ),
      ),
    // Variables and results can hold passwords.
    gcTime: 0,
  });
}
