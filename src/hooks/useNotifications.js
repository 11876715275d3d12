import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {useApiClient} from '../context/ApiClientContext';
import * as notificationService from '../services/notificationService';
import {useServiceMutation} from './useServiceMutation';

const selectItems = ({pages}) => pages.flatMap(page => page.items);

/** `data` is the notifications of all loaded pages; of one `kind`, or of all when it is undefined. */
export function useNotifications(kind) {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: ['notifications', 'list', {kind}],
    queryFn: ({pageParam}) =>
      notificationService.fetchNotifications(client, kind, pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: selectItems,
  });
}

export function useUnreadNotificationCount() {
  const client = useApiClient();
  const {data = 0} = useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: () => notificationService.fetchUnreadCount(client),
  });
  return data;
}

export function useMarkNotificationOpened() {
  return useServiceMutation(notificationService.markNotificationOpened, [
    'notifications',
  ]);
}

export function useMarkAllNotificationsRead() {
  return useServiceMutation(notificationService.markAllNotificationsRead, [
    'notifications',
  ]);
}

export function useUpdateFollowUp() {
  return useServiceMutation(notificationService.updateFollowUp, [
    'notifications',
    'mail',
  ]);
}
