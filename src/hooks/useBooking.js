import {useQuery} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import {usePlatform} from '../context/PlatformContext';
import * as bookingService from '../services/bookingService';
import {useServiceMutation} from './useServiceMutation';

export function useBookingPage() {
  const client = useApiClient();
  const {timeZone} = usePlatform().device.getLocale();
  return useQuery({
    queryKey: ['calendar', 'bookingPage'],
    queryFn: () => bookingService.fetchBookingPage(client, timeZone),
  });
}

export const useSaveBookingPage = () =>
  useServiceMutation(bookingService.saveBookingPage, ['calendar']);

/** Slots expire as time passes, so no copy outlives its screen. */
export function useFreeSlots() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['calendar', 'slots'],
    queryFn: () => bookingService.fetchFreeSlots(client),
    staleTime: 0,
    gcTime: 0,
    meta: {isMemoryOnly: true},
  });
}

/** The upcoming bookings, or with `threadId` those that were made from that conversation. */
export function useBookings(threadId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['calendar', 'bookings', threadId],
    queryFn: () => bookingService.fetchBookings(client, threadId),
  });
}

/** Hermes cannot list time zones. */
export function useTimeZones() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['timeZones'],
    queryFn: () => bookingService.fetchTimeZones(client),
    staleTime: Infinity,
    meta: {isMemoryOnly: true},
  });
}
