import {useQuery} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import {
  createAlias,
  deleteAlias,
  fetchAliases,
  updateAlias,
} from '../services/aliasService';
import {useServiceMutation} from './useServiceMutation';

// The profile lists the addresses that Compose offers.
const TOPICS = ['aliases', 'profile'];

export function useAliases() {
  const client = useApiClient();
  return useQuery({queryKey: ['aliases'], queryFn: () => fetchAliases(client)});
}

export function useAliasAddresses() {
  return useAliases().data?.map(({address}) => address) ?? [];
}

export function useCreateAlias() {
  return useServiceMutation(createAlias, TOPICS);
}

export function useUpdateAlias() {
  return useServiceMutation(updateAlias, TOPICS);
}

export function useDeleteAlias() {
  return useServiceMutation(deleteAlias, TOPICS);
}
