import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useSelector} from 'react-redux';
import {useApiClient} from '../context/ApiClientContext';
import {usePlatform} from '../context/PlatformContext';
import {openSocket} from '../services/socket';
import {selectUserId} from '../store/sessionSlice';
import {invalidateMail} from './mailCache';

/** While signed in, invalidates the queries whose key starts with the topic of each `change` event. */
export function useLiveUpdates() {
  const client = useApiClient();
  const {push} = usePlatform();
  const queryClient = useQueryClient();
  const userId = useSelector(selectUserId);

  useEffect(() => {
    if (!userId) {
      return undefined;
    }
    const socket = openSocket(client, {
      onConnect: () => queryClient.invalidateQueries(),
      onPush: push.receiveMessage,
      onChange: event =>
        event.topic === 'mail'
          ? invalidateMail(queryClient, event)
          : queryClient.invalidateQueries({queryKey: [event.topic]}),
    });
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        socket.reconnect();
      }
    });
    return () => {
      subscription.remove();
      socket.close();
    };
  }, [client, push, queryClient, userId]);
}
