import {AppState, Platform} from 'react-native';
import {encode} from 'html-entities';
import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';

const CHANNEL = {
  id: 'activity',
  name: 'Mail and reminders',
  importance: AndroidImportance.HIGH,
};
const PERMISSIONS_BY_STATUS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

async function getPermission() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  return PERMISSIONS_BY_STATUS[authorizationStatus];
}

/**
 * The PushService that shows the live socket's `push` events as local notifications. It works
 * while the app's process runs; reaching a closed app takes an APNs and FCM adapter instead.
 */
export function createPushService() {
  const listeners = new Set();
  let registeredToken = null;
  let unhandledPress = null;
  let lastPressedId = null;

  const emitMessage = message =>
    listeners.forEach(listener => listener(message));

  /** A press that starts the app waits for `register`, and is ignored if another user registers. */
  function handlePress(notification) {
    unhandledPress = registeredToken ? null : notification;
    if (
      notification?.data?.token === registeredToken &&
      notification.id !== lastPressedId
    ) {
      lastPressedId = notification.id;
      emitMessage({...JSON.parse(notification.data.message), wasPressed: true});
    }
  }

  async function handleEvent({type, detail}) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,

    async requestPermission() {
      await notifee.requestPermission();
      return getPermission();
    },

    /** `token` identifies the signed-in user. `null` unregisters, and removes their notifications. */
    async register(token) {
      registeredToken = token;
      if (token) {
        handlePress(
          unhandledPress ??
            (await notifee.getInitialNotification())?.notification,
        );
      } else {
        await notifee.cancelDisplayedNotifications();
      }
    },

    /** Calls `listener` when a message arrives, and again with `wasPressed` when it is pressed. */
    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    /** Takes a `push` event from the socket. In the open app, new mail shows in the list instead. */
    async receiveMessage(message) {
      emitMessage(message);
      const isRedundant =
        message.kind === 'mail' && AppState.currentState === 'active';
      if (
        isRedundant ||
        (await getPermission()) !== 'granted' ||
        !registeredToken
      ) {
        return;
      }
      await notifee.displayNotification({
        id: message.id,
        title: escapeForPlatform(message.title),
        body: escapeForPlatform(message.body),
        data: {token: registeredToken, message: JSON.stringify(message)},
        android: {
          channelId: await notifee.createChannel(CHANNEL),
          smallIcon: 'ic_notification',
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      });
    },
  };
}

/** Android parses a notification's title and body as HTML. */
function escapeForPlatform(text) {
  return Platform.OS === 'android' ? encode(text) : text;
}
