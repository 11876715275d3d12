import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MINUTE_MS} from '@firmpost/common/units';
import pg from 'pg';
import {createTemporaryDatabase} from '../../../dev/harness/databases.js';
import {assertMailboxConsistent} from '../support/consistency.js';
import {
  injectFaults,
  measureLongestJobLock,
} from '../support/faults/injectFaults.js';
import {
  deliverInbound,
  getOutboundRecipient,
  runTasks,
  sendOutbound,
} from '../support/faults/load.js';
import {startTcpGate} from '../support/faults/tcpGate.js';
import {createProductionServer} from '../support/productionServer.js';
import {startClamd, startRspamd} from '../support/services.js';
import {startRecordingServer} from '../support/smtp.js';
import {startServerOnDatabase, waitUntil} from '../support/testServer.js';

const INBOUND_LOAD = {taskCount: 2000, workerCount: 8, intervalMs: 140};
const OUTBOUND_LOAD = {taskCount: 560, workerCount: 4, intervalMs: 200};
const UNDO_INTERVAL = 10;
/** Only these can separate the relay's acceptance from its commit. */
const SEND_FAULT_NAMES = ['server', 'database', 'relay'];
/** How far a fault can be from an acceptance whose commit it interrupts. */
const COMMIT_WINDOW_MS = 750;
/** The relay kills both servers when it first accepts this send, so that one repeat is certain. */
const KILLING_SEND_INDEX = OUTBOUND_LOAD.taskCount;

const database = await createTemporaryDatabase();
// A pool of one connection, so that the fault that terminates the others spares it.
const databaseClient = new pg.Pool({connectionString: database.url, max: 1});
const relay = await startRecordingServer(killOnAcceptance);
const gates = {
  relay: await startTcpGate(relay.port),
  rspamd: await startTcpGate((await startRspamd()).port),
  clamd: await startTcpGate((await startClamd()).port),
};

function listCopies({recipient}) {
  return relay.messages.filter(message => message.recipient === recipient);
}

function getMessageId({raw}) {
  return raw.match(/^Message-ID:\s+(\S+)/im)[1];
}

async function killOnAcceptance(message) {
  if (
    message.recipient === getOutboundRecipient(KILLING_SEND_INDEX) &&
    listCopies(message).length === 1
  ) {
    await Promise.all(servers.map(server => server.killProcess()));
  }
}

async function createOwners() {
  const setupServer = await startServerOnDatabase(database.url);
  const createdOwners = await Promise.all(
    Array.from({length: 4}, () => setupServer.createOwner()),
  );
  await setupServer.stop();
  return createdOwners;
}

async function startServer() {
  const server = await createProductionServer({
    databaseUrl: database.url,
    relayPort: gates.relay.port,
    rspamdPort: gates.rspamd.port,
    clamdPort: gates.clamd.port,
  });
  await server.startProcess();
  return server;
}

const owners = await createOwners();
const servers = [await startServer(), await startServer()];
after(async () => {
  await Promise.all(servers.map(server => server.killProcess()));
  await databaseClient.end();
  await database.drop();
});

/** Skips the backoff of failed jobs, and reports whether every send and scan has finished. */
async function drainJobs() {
  await databaseClient.query(
    'select graphile_worker.reschedule_jobs(array[id], run_at => now()) from graphile_worker.jobs where attempts > 0 and run_at > now()',
  );
  const {rowCount} = await databaseClient.query(
    "select from messages where state = 'pending_send' union all select from attachments where scan_status = 'pending'",
  );
  return rowCount === 0;
}

async function runScenario() {
  const faultController = new AbortController();
  const lockController = new AbortController();
  const longestLock = measureLongestJobLock(
    databaseClient,
    lockController.signal,
  );
  const load = Promise.all([
    runTasks(INBOUND_LOAD, index => deliverInbound(servers, owners, index)),
    runTasks(OUTBOUND_LOAD, index =>
      sendOutbound(servers, owners, index, index % UNDO_INTERVAL === 0),
    ),
  ]).finally(() => faultController.abort());
  try {
    const [[subjects, sends], faults] = await Promise.all([
      load,
      injectFaults({servers, gates, databaseClient}, faultController.signal),
    ]);
    await waitUntil(drainJobs, 2 * MINUTE_MS);
    return {subjects, sends, faults, longestLock};
  } finally {
    lockController.abort();
  }
}

const scenario = await runScenario();

const repeatedSends = scenario.sends.filter(
  send => listCopies(send).length > 1,
);

test('every acknowledged message is stored exactly once', async t => {
  const {rows} = await databaseClient.query(
    "select subject from messages where state = 'received'",
  );

  t.diagnostic(
    `${scenario.faults.length} faults, ${repeatedSends.length} repeated sends`,
  );
  assert.deepEqual(
    rows.map(row => row.subject).sort(),
    scenario.subjects.toSorted(),
  );
});

test('every send that was not undone reaches the relay', () => {
  assert.deepEqual(
    scenario.sends.filter(
      send => !send.isUndone && listCopies(send).length === 0,
    ),
    [],
  );
});

test('no undone message is sent', () => {
  const undoneSends = scenario.sends.filter(send => send.isUndone);

  assert.notEqual(undoneSends.length, 0);
  assert.deepEqual(undoneSends.flatMap(listCopies), []);
});

test('a message repeats only when a fault came between its acceptance and the commit', () => {
  const earlierCopies = repeatedSends.flatMap(send =>
    listCopies(send).slice(0, -1),
  );
  const isNearFault = ({acceptedAt}) =>
    scenario.faults.some(
      ({name, startTime}) =>
        SEND_FAULT_NAMES.includes(name) &&
        Math.abs(startTime - acceptedAt) < COMMIT_WINDOW_MS,
    );

  assert.deepEqual(
    earlierCopies.filter(copy => !isNearFault(copy)),
    [],
  );
});

test('a repeated message keeps its Message-ID', () => {
  assert.deepEqual(
    repeatedSends.filter(
      send => new Set(listCopies(send).map(getMessageId)).size > 1,
    ),
    [],
  );
});

test('an interrupted job is released within ten seconds', async () => {
  assert.ok((await scenario.longestLock) < 10);
});

test('counters and conversation summaries match their rows', async t => {
  const server = await startServerOnDatabase(database.url);
  t.after(server.stop);

  for (const owner of owners) {
    await assertMailboxConsistent(server, {
      ...owner,
      client: server.createClient(owner.session.accessToken),
    });
  }
});

test('a kill between the acceptance and the commit repeats the message once, with its Message-ID', async () => {
  const send = await sendOutbound(servers, owners, KILLING_SEND_INDEX, false);
  await waitUntil(() => servers.every(server => !server.isRunning()));

  await servers[0].startProcess();
  await waitUntil(drainJobs);

  const messageIds = listCopies(send).map(getMessageId);
  assert.deepEqual(messageIds, [messageIds[0], messageIds[0]]);
});
