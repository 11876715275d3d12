import {useCallback} from 'react';
import {useNavigation} from '@react-navigation/native';
import {useMarkNotificationOpened} from './useNotifications';

/** Returns a function that opens the subject of a feed entry or a push, given its `target`. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const {mutate: markOpened} = useMarkNotificationOpened();
  return useCallback(
    ({
      notificationId,
      threadId,
      folder,
      eventId,
      recurrenceId = null,
      contactAddress,
      contactName,
    }) => {
      if (notificationId) {
        markOpened(notificationId);
      }
      if (threadId) {
        navigation.navigate('Conversation', {threadId, folder});
      } else if (eventId) {
        navigation.navigate('Event', {eventId, recurrenceId});
      } else if (contactAddress) {
        navigation.navigate('Contact', {
          address: contactAddress,
          name: contactName,
        });
      } else {
        navigation.navigate('Tabs', {screen: 'Notifications'}, {pop: true});
      }
    },
    [markOpened, navigation],
  );
}
