const SAMPLE_MESSAGES = {
  receipt: {
    title: 'Jonas Weber opened your email',
    body: 'Kitchen refit: final quote',
  },
  followup: {title: 'No reply from Lena Fischer', body: 'Reception desk'},
  booking: {title: 'Sam Achebe booked a meeting', body: 'Tomorrow, 12:30'},
};

/**
 * A PushService that passes each notification to `onDisplay` instead of the system.
 * `promptResult` is the user's answer to the permission prompt.
 */
export function createFakePushService({
  onDisplay,
  promptResult = 'granted',
} = {}) {
  const listeners = new Set();
  const displayedMessages = [];
  let permission = 'undetermined';
  let registeredToken = null;

  const emitMessage = message =>
    listeners.forEach(listener => listener(message));

  function displayMessage(message) {
    displayedMessages.push(message);
    onDisplay?.(message);
  }

  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = promptResult;
      return permission;
    },
    async register(token) {
      registeredToken = token;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    async receiveMessage(message) {
      emitMessage(message);
      // The app is always in the foreground, where new mail shows only in the list.
      if (
        message.kind !== 'mail' &&
        registeredToken &&
        permission === 'granted'
      ) {
        displayMessage(message);
      }
    },

    displayedMessages,
    pressMessage: message => emitMessage({...message, wasPressed: true}),
    /** Emits a `receipt`, `followup` or `booking` event that the server did not send. */
    emitSample(kind) {
      const message = {
        id: `sample-${kind}`,
        kind,
        target: {},
        ...SAMPLE_MESSAGES[kind],
      };
      emitMessage(message);
      displayMessage(message);
    },
  };
}
