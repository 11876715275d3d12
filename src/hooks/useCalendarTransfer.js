import {useQuery} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import {usePlatform} from '../context/PlatformContext';
import * as calendarService from '../services/calendarService';
import {useCalendarMutation} from './useCalendar';
import {useServiceMutation} from './useServiceMutation';

const IMPORT_POLL_INTERVAL_MS = 400;

export const useStartCalendarImport = () =>
  useCalendarMutation(calendarService.startCalendarImport);

export function useCalendarImport(importId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['imports', importId],
    queryFn: () => calendarService.fetchImport(client, importId),
    enabled: Boolean(importId),
    refetchInterval: ({state: {data}}) =>
      (!data || data.status === 'running') && IMPORT_POLL_INTERVAL_MS,
    meta: {isMemoryOnly: true},
  });
}

/** Downloads `{calendarId, name}` and opens the share sheet with it. */
export function useExportCalendar() {
  const {share} = usePlatform();
  return useServiceMutation(async (client, file) => {
    const uri = await calendarService.downloadCalendar(client, file);
    await share.shareFile({uri, name: file.name, mime: 'text/calendar'});
  });
}
