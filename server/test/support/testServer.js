import {after} from 'node:test';
import {ACCESS_TOKEN_LIFETIME_MS} from '@firmpost/common/limits/accounts';
import {io} from 'socket.io-client';
import {TEST_START_TIME} from '../../../dev/client/testTime.cjs';
import {createTemporaryDatabase} from '../../../dev/harness/databases.js';
import {
  addSession,
  createOwner,
  createTeammate,
} from '../../../dev/harness/factories.js';
import {TEMPORARY_SERVER_SETTINGS} from '../../../dev/harness/settings.js';
import {startDevServer} from '../../../dev/harness/startDevServer.js';
import {enqueueJob} from '../../src/jobs/enqueueJob.js';
import {createHttpClient} from './httpClient.js';

export {
  createExternalAddress,
  createUniqueName,
} from '../../../dev/harness/factories.js';
export {waitUntil} from '../../../dev/harness/waitUntil.js';

/** Adds a `session`, and a `client` that signs in again when the clock has outrun its token. */
async function signIn({context, apiUrl}, user) {
  const {clock} = context;
  let {session} = await addSession(context, user);
  let signedInAt = clock.getCurrentTime();

  async function getAccessToken() {
    if (clock.getCurrentTime() - signedInAt > ACCESS_TOKEN_LIFETIME_MS / 2) {
      ({session} = await addSession(context, user));
      signedInAt = clock.getCurrentTime();
    }
    return session.accessToken;
  }
  return {...user, session, client: createHttpClient(apiUrl, getAccessToken)};
}

/** Resolves to `{socket, changes}`, where `changes` collects the live events. */
export function connectSocket(apiUrl, token) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: {token},
    reconnection: false,
    forceNew: true,
  });
  const changes = [];
  socket.on('change', change => changes.push(change));
  return new Promise((resolve, reject) => {
    socket.on('connect', () => resolve({socket, changes}));
    socket.on('connect_error', reject);
  });
}

/** Starts a server with test helpers on `databaseUrl`. The caller stops it. */
export async function startServerOnDatabase(
  databaseUrl,
  {settings, dependencies} = {},
) {
  const server = await startDevServer(
    {...TEMPORARY_SERVER_SETTINGS, ...settings, DATABASE_URL: databaseUrl},
    dependencies,
  );
  const {context, apiUrl} = server;
  return {
    ...server,
    publicClient: createHttpClient(apiUrl),
    createClient: accessToken => createHttpClient(apiUrl, () => accessToken),
    connectSocket: accessToken => connectSocket(apiUrl, accessToken),
    signIn: user => signIn(server, user),
    createOwner: async options =>
      signIn(server, await createOwner(context, options)),
    createTeammate: async (owner, options) =>
      signIn(server, await createTeammate(context, owner, options)),

    async runJob(jobName, payload = {}) {
      await enqueueJob(context.db, jobName, payload);
      await server.waitForJobs();
    },
  };
}

/** Starts another server on the database and clock of `server`, until the test `t` ends. */
export async function startSecondServer(t, {context: {config, clock}}) {
  const server = await startServerOnDatabase(config.databaseUrl, {
    dependencies: {clock},
  });
  t.after(server.stop);
  return server;
}

/**
 * Starts a server on a database of its own, for the tests of one file. Call it at the top level. Its clock
 * starts at a fixed time, so a test takes times from `context.clock` and never from the system's.
 */
export async function startTestServer(options) {
  const database = await createTemporaryDatabase();
  const server = await startServerOnDatabase(database.url, options);
  server.context.clock.setCurrentTime(new Date(TEST_START_TIME));
  after(async () => {
    await server.stop();
    await database.drop();
  });
  return server;
}
