import {useCallback} from 'react';
import {queryOptions, useQueries, useQuery} from '@tanstack/react-query';
import {addMonths} from 'date-fns/addMonths';
import {eachMonthOfInterval} from 'date-fns/eachMonthOfInterval';
import {useApiClient} from '../context/ApiClientContext';
import {usePlatform} from '../context/PlatformContext';
import * as calendarService from '../services/calendarService';
import {getInterval, getOccurrenceKey} from '../utils/events';
import {useCalendarPreferences} from './useCalendarPreferences';
import {useServiceMutation} from './useServiceMutation';

function useTimeZone() {
  return usePlatform().device.getLocale().timeZone;
}

function getCalendarsOptions(client) {
  return queryOptions({
    queryKey: ['calendar', 'list'],
    queryFn: () => calendarService.fetchCalendars(client),
  });
}

/** One query for each calendar month that `interval` touches, so that every view shares the cache. */
function useMonthQueryOptions(interval) {
  const client = useApiClient();
  const timeZone = useTimeZone();
  return eachMonthOfInterval(interval).map(month => {
    const range = {
      from: month.toISOString(),
      to: addMonths(month, 1).toISOString(),
      timeZone,
    };
    return queryOptions({
      queryKey: ['calendar', 'month', range],
      queryFn: () => calendarService.fetchEvents(client, range),
    });
  });
}

/** The user's own calendar comes first. */
export function useCalendars() {
  return useQuery(getCalendarsOptions(useApiClient()));
}

/** While mounted, keeps the calendar list and the events from last month to two months ahead cached. */
export function usePrefetchCalendar() {
  const now = new Date();
  const monthOptions = useMonthQueryOptions({
    start: addMonths(now, -1),
    end: addMonths(now, 2),
  });
  useQueries({
    queries: [getCalendarsOptions(useApiClient()), ...monthOptions].map(
      options => ({...options, notifyOnChangeProps: []}),
    ),
  });
}

/**
 * The occurrences in the months that `interval` touches, each with its `calendar` and its own `interval`,
 * in the calendars that are switched on. `failedQueries` are those that have no data to show.
 */
export function useEvents(interval) {
  const {hiddenCalendarIds} = useCalendarPreferences();
  const combine = useCallback(
    results => {
      const [calendars, ...months] = results.map(result => result.data ?? []);
      const eventsByKey = new Map(
        months.flat().map(event => [getOccurrenceKey(event), event]),
      );
      return {
        events: [...eventsByKey.values()]
          .map(event => ({
            ...event,
            interval: getInterval(event),
            calendar: calendars.find(({id}) => id === event.calendarId),
          }))
          .filter(
            ({calendar}) =>
              calendar && !hiddenCalendarIds.includes(calendar.id),
          ),
        isPending: results.some(result => result.isPending),
        failedQueries: results.filter(result => result.isLoadingError),
      };
    },
    [hiddenCalendarIds],
  );
  return useQueries({
    queries: [
      getCalendarsOptions(useApiClient()),
      ...useMonthQueryOptions(interval),
    ],
    combine,
  });
}

/** `event` is the copy from a list, which shows at once and offline. */
export function useEvent({eventId, recurrenceId, event}) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['calendar', 'event', eventId, recurrenceId],
    queryFn: () => calendarService.fetchEvent(client, {eventId, recurrenceId}),
    initialData: event,
    staleTime: 0,
    gcTime: 0,
    meta: {isMemoryOnly: true},
  });
}

export function useShares(calendarId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['calendar', 'shares'],
    queryFn: () => calendarService.fetchShares(client, calendarId),
    staleTime: 0,
  });
}

export function useInvitation(messageId, {enabled}) {
  const client = useApiClient();
  const timeZone = useTimeZone();
  return useQuery({
    queryKey: ['calendar', 'invitation', messageId],
    queryFn: () => calendarService.fetchInvitation(client, messageId, timeZone),
    staleTime: 0,
    enabled,
  });
}

/** Adds the device's `timeZone` to the variables. */
export function useCalendarMutation(callService) {
  const timeZone = useTimeZone();
  return useServiceMutation(
    (client, variables) => callService(client, {...variables, timeZone}),
    ['calendar'],
  );
}

export const useSaveEvent = () =>
  useCalendarMutation(calendarService.saveEvent);

export const useDeleteEvent = () =>
  useCalendarMutation(calendarService.deleteEvent);

export const useRespondToEvent = () =>
  useCalendarMutation(calendarService.respondToEvent);

export const useSaveShare = () =>
  useCalendarMutation(calendarService.saveShare);

export const useRespondToInvitation = () =>
  useCalendarMutation(calendarService.respondToInvitation);

export const useApplyInvitation = () =>
  useCalendarMutation(calendarService.applyInvitation);
