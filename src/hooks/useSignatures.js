import {queryOptions, useQuery} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import * as signatureService from '../services/signatureService';
import {useServiceMutation} from './useServiceMutation';

export function getSignaturesOptions(client) {
  return queryOptions({
    queryKey: ['signatures'],
    queryFn: () => signatureService.fetchSignatures(client),
  });
}

export function useSignatures() {
  return useQuery(getSignaturesOptions(useApiClient()));
}

export function useSaveSignature() {
  return useServiceMutation(signatureService.saveSignature, ['signatures']);
}

export function useDeleteSignature() {
  return useServiceMutation(signatureService.deleteSignature, ['signatures']);
}

export function useUploadSignaturePhoto() {
  return useServiceMutation(signatureService.uploadSignaturePhoto);
}
