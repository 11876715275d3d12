import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import {fetchContactActivity} from '../services/contactService';
import {MAIL_KEYS} from './mailCache';

/** It follows changes to mail at once, and to meetings when its screen is shown again. */
export function useContactActivity(address) {
  const client = useApiClient();
  return useQuery({
    queryKey: [...MAIL_KEYS.contactActivities, address],
    queryFn: () => fetchContactActivity(client, address),
    staleTime: 0,
    enabled: useIsFocused(),
  });
}
