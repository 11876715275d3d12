import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useSelector} from 'react-redux';
import {useApiClient} from '../context/ApiClientContext';
import {usePlatform} from '../context/PlatformContext';
import {invalidateQueries} from '../services/queryClient';
import {openSocket} from '../services/socket';
import {selectUserId} from '../store/sessionSlice';
import {createMailInvalidator} from './mailCache';
import {useIsOnline} from './useIsOnline';

/** While signed in and online, invalidates the queries whose key starts with each `change` event's topic. */
export function useLiveUpdates() {
  const client = useApiClient();
  const {push} = usePlatform();
  const queryClient = useQueryClient();
  const userId = useSelector(selectUserId);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!userId || !isOnline) {
      return undefined;
    }
    const mailInvalidator = createMailInvalidator(queryClient);
    const handlers = {
      onConnect: () => invalidateQueries(queryClient),
      onPush: push.receiveMessage,
      onChange: event =>
        event.topic === 'mail'
          ? mailInvalidator.addChange(event)
          : invalidateQueries(queryClient, {queryKey: [event.topic]}),
    };
    let wasSuspended = false;
    let socket = openSocket(client, handlers);

    // A suspended app's socket can be dead without having closed, so it is replaced.
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        wasSuspended = true;
      } else if (appState === 'active' && wasSuspended) {
        wasSuspended = false;
        socket.close();
        socket = openSocket(client, handlers);
        invalidateQueries(queryClient);
      }
    });
    return () => {
      subscription.remove();
      mailInvalidator.cancelChanges();
      socket.close();
    };
  }, [client, push, queryClient, userId, isOnline]);
}
