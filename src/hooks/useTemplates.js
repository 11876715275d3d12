import {queryOptions, useQuery} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import {
  deleteTemplate,
  fetchTemplates,
  saveTemplate,
} from '../services/templateService';
import {useServiceMutation} from './useServiceMutation';

export function getTemplatesOptions(client) {
  return queryOptions({
    queryKey: ['templates'],
    queryFn: () => fetchTemplates(client),
  });
}

export function useTemplates() {
  return useQuery(getTemplatesOptions(useApiClient()));
}

export function useSaveTemplate() {
  return useServiceMutation(saveTemplate, ['templates']);
}

export function useDeleteTemplate() {
  return useServiceMutation(deleteTemplate, ['templates']);
}
