import {io} from 'socket.io-client';

const MIN_RECONNECT_DELAY_MS = 250;
const MAX_RECONNECT_DELAY_MS = 30_000;

/**
 * Connects to the server's live updates. Returns `{reconnect, close}`.
 * `onConnect` runs on every connection, since events are not replayed.
 */
export function openSocket(client, {onConnect, onChange, onPush}) {
  let handshakeSession = null;
  let reconnectTimer = null;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let isClosed = false;

  const socket = io(client.apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: sendAuth => {
      handshakeSession = client.getSession();
      sendAuth({token: handshakeSession?.accessToken});
    },
  });

  /** socket.io retries network failures itself, but stops when the server rejects or drops the socket. */
  async function handleConnectionLoss() {
    if (socket.active || !handshakeSession) {
      return;
    }
    // A revoked session ends here through `onSessionExpired`; any other failure is retried.
    await client.refreshSession(handshakeSession).catch(() => {});
    if (!isClosed) {
      reconnectTimer = setTimeout(() => socket.connect(), reconnectDelayMs);
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    }
  }

  socket.on('connect', () => {
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    onConnect();
  });
  socket.on('change', onChange);
  socket.on('push', onPush);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);

  return {
    reconnect: () => socket.connect(),
    close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      socket.off();
      socket.disconnect();
    },
  };
}
