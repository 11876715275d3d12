import {io} from 'socket.io-client';
import {getRetryDelayMs} from '../utils/backoff';

/**
 * Connects to the server's live updates. Returns `{close}`.
 * `onConnect` runs on every connection, since events are not replayed.
 */
export function openSocket(client, {onConnect, onChange, onPush}) {
  let handshakeSession = null;
  let reconnectTimer = null;
  let failureCount = 0;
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
    client.reportConnectionError();
    if (socket.active || !handshakeSession) {
      return;
    }
    // A revoked session ends here through `onSessionExpired`; any other failure is retried.
    await client.refreshSession(handshakeSession).catch(() => {});
    if (!isClosed) {
      reconnectTimer = setTimeout(
        () => socket.connect(),
        getRetryDelayMs(failureCount++),
      );
    }
  }

  socket.on('connect', () => {
    failureCount = 0;
    onConnect();
  });
  socket.on('change', onChange);
  socket.on('push', onPush);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);

  return {
    close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      socket.off();
      socket.disconnect();
    },
  };
}
