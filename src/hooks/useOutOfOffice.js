import {useQuery} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import {
  deleteOutOfOffice,
  fetchOutOfOffice,
  saveOutOfOffice,
} from '../services/outOfOfficeService';
import {useServiceMutation} from './useServiceMutation';

export function useOutOfOffice() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['calendar', 'outOfOffice'],
    queryFn: () => fetchOutOfOffice(client),
  });
}

export const useSaveOutOfOffice = () =>
  useServiceMutation(saveOutOfOffice, ['calendar']);

export const useDeleteOutOfOffice = () =>
  useServiceMutation(deleteOutOfOffice, ['calendar']);
