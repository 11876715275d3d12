import {useQuery} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import * as domainService from '../services/domainService';
import {useServiceMutation} from './useServiceMutation';

const TOPICS = ['domains', 'profile', 'team'];

export function useDomains() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['domains', 'list'],
    queryFn: () => domainService.fetchDomains(client),
  });
}

export function useFreeDomainAvailability(name, {enabled}) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['freeDomainAvailability', name],
    meta: {isMemoryOnly: true},
    queryFn: () => domainService.checkFreeDomain(client, name),
    enabled,
  });
}

export const useReserveFreeDomain = () =>
  useServiceMutation(domainService.reserveFreeDomain, TOPICS);

export const useConnectDomain = () =>
  useServiceMutation(domainService.connectDomain, TOPICS);

export const useRenameDomain = () =>
  useServiceMutation(domainService.renameDomain, TOPICS);

export const useRemoveDomain = () =>
  useServiceMutation(domainService.removeDomain, TOPICS);

export const useVerifyDomain = () =>
  useServiceMutation(domainService.verifyDomain, TOPICS);

export const useMoveMailboxes = () =>
  useServiceMutation(domainService.moveMailboxes, TOPICS);
