import {createAdapter} from '@socket.io/postgres-adapter';
import {Server} from 'socket.io';
import {UnauthorizedError} from '../errors.js';
import {getRoomName} from '../liveEvents.js';
import {authenticateCaller} from '../modules/auth/index.js';

/** Clients send nothing but their handshake. */
const MAX_CLIENT_PACKET_BYTES = 4096;

/** The adapter never releases a LISTEN connection that dropped, which would leak its pool slot. */
function createAdapterPool(pool) {
  return {
    query: (text, values) => pool.query(text, values),
    async connect() {
      const client = await pool.connect();
      return client.once('end', () => client.release());
    },
  };
}

export function createSocketServer(pool, logger) {
  return new Server({
    // Long polling would tie each client to one process.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_PACKET_BYTES,
    adapter: createAdapter(createAdapterPool(pool), {
      errorHandler: error =>
        logger.warn({err: error}, 'Live event not published'),
    }),
  });
}

function listRoomNames({sessionId, userId, accountId, mailboxId, restriction}) {
  return Object.entries({
    session: sessionId,
    user: userId,
    account: accountId,
    // Pushes carry senders and subjects, which a restricted session may not read.
    mailbox: restriction ? null : mailboxId,
  })
    .filter(([, id]) => id)
    .map(([recordType, id]) => getRoomName(recordType, id));
}

export function attachSocketServer(app, context) {
  const {socketServer} = context;
  socketServer.use(async (socket, next) => {
    try {
      socket.data.caller = await authenticateCaller(
        context,
        socket.handshake.auth.token,
      );
      next();
    } catch (error) {
      next(
        new Error(
          error instanceof UnauthorizedError
            ? 'unauthorized'
            : 'internal_error',
        ),
      );
    }
  });
  socketServer.on('connection', socket =>
    socket.join(listRoomNames(socket.data.caller)),
  );
  socketServer.attach(app.server);

  // Closing the transports, unlike disconnecting the sockets, makes clients reconnect by themselves.
  app.addHook('preClose', async () => {
    socketServer.engine.close();
  });
}
