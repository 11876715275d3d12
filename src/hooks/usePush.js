import {useCallback, useEffect} from 'react';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {usePlatform} from '../context/PlatformContext';
import {selectUserId} from '../store/sessionSlice';
import {useOpenNotification} from './useOpenNotification';

const PERMISSION_KEY = ['device', 'pushPermission'];

/** While mounted, registers the signed-in user for pushes and opens the ones that they press. */
export function usePushRouting() {
  const {push} = usePlatform();
  const userId = useSelector(selectUserId);
  const openNotification = useOpenNotification();

  useEffect(
    () =>
      push.onMessage(({wasPressed, target}) => {
        if (wasPressed) {
          openNotification(target);
        }
      }),
    [push, openNotification],
  );

  useEffect(() => {
    push.register(userId);
    return () => {
      push.register(null);
    };
  }, [push, userId]);
}

/** Returns `granted`, `denied` or `undetermined`, or undefined while it is being read. */
export function usePushPermission() {
  const {push} = usePlatform();
  const {data} = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: push.getPermission,
    staleTime: 0,
    meta: {isMemoryOnly: true},
  });

  return data;
}

/** Returns a function that shows the system's prompt, unless the user has already answered it. */
export function useRequestPushPermission() {
  const {push} = usePlatform();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    if ((await push.getPermission()) === 'undetermined') {
      queryClient.setQueryData(PERMISSION_KEY, await push.requestPermission());
    }
  }, [push, queryClient]);
}
