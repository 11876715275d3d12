import {useQuery} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useApiClient} from '../context/ApiClientContext';
import * as portabilityService from '../services/portabilityService';
import {useServiceMutation} from './useServiceMutation';

const PROGRESS_POLL_INTERVAL_MS = 1000;

export const isImportRunning = ({status}) => status === 'running';

/** The newest imports, whose progress is polled while one runs. */
export function useMailImports() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['mailImports'],
    queryFn: () => portabilityService.fetchMailImports(client),
    refetchInterval: ({state}) =>
      state.data?.some(isImportRunning) && PROGRESS_POLL_INTERVAL_MS,
  });
}

/** A service mutation whose `signal` aborts on `cancel` or on unmount, which sets no `errorMessage`. */
function useTransferMutation(callService, topics) {
  const controllerRef = useRef(null);
  const mutation = useServiceMutation((client, variables) => {
    controllerRef.current = new AbortController();
    return callService(client, {
      ...variables,
      signal: controllerRef.current.signal,
    });
  }, topics);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    ...mutation,
    errorMessage:
      mutation.error?.code === 'canceled' ? undefined : mutation.error?.message,
    cancel: () => controllerRef.current?.abort(),
  };
}

export const useStartMboxImport = () =>
  useTransferMutation(portabilityService.startMboxImport, ['mailImports']);

export const useStartImapImport = () =>
  useServiceMutation(portabilityService.startImapImport, ['mailImports']);

export const useCancelMailImport = () =>
  useServiceMutation(portabilityService.cancelMailImport, ['mailImports']);

export const useDownloadDataExport = () =>
  useTransferMutation(portabilityService.downloadDataExport);
