import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, test} from 'node:test';
import {MINUTE_MS} from '@firmpost/common/units';
import {createTemporaryDatabase} from '../../../dev/harness/databases.js';
import {connectImap} from '../../src/modules/mailImports/imapConnection.js';
import {findFreePort, runAsRoot} from '../support/daemons.js';
import {startFaultyProxy} from '../support/faultyProxy.js';
import {
  getFolderCounts,
  listConversations,
  listSubjects,
} from '../support/mail.js';
import {createRawMessage, getNewestImport} from '../support/portability.js';
import {startDovecot} from '../support/services.js';
import {
  createUniqueName,
  startServerOnDatabase,
} from '../support/testServer.js';

const HOST = 'imap.old.example';
const PASSWORD = 'old-provider-password';
const BODY_BYTES = 20_000;
const SUBJECTS = Array.from({length: 40}, (_, index) => `Message ${index}`);

const dovecot = await startDovecot(HOST, PASSWORD);
const closedPort = await findFreePort();
const database = await createTemporaryDatabase();
let server = await startServer();
after(() => server.stop().then(database.drop));

async function startServer() {
  const imapPolicy = {
    isAddressAllowed: address => address === '127.0.0.1',
    tlsOptions: {ca: dovecot.certificate},
  };
  const newServer = await startServerOnDatabase(database.url, {
    settings: {LOG_LEVEL: 'silent'},
    dependencies: {imapPolicy},
  });
  for (const name of [HOST, 'other.old.example']) {
    newServer.context.dnsResolver.setRecords(name, 'A', ['127.0.0.1']);
  }
  return newServer;
}

/** Each of `messages` is `{path?, raw?, flags?, date?}`. */
async function createImapAccount(messages) {
  const account = {
    host: HOST,
    port: dovecot.port,
    username: createUniqueName('maya'),
    password: PASSWORD,
  };
  const client = await connectImap(server.context, account);
  for (const {
    path = 'INBOX',
    raw = createRawMessage(),
    flags = [],
    date,
  } of messages) {
    await client.mailboxCreate(path);
    await client.append(path, raw, flags, date);
  }
  await client.logout();
  return account;
}

async function importAccount(owner, account) {
  const {status, body} = await owner.client.post('/imports/imap', account);
  assert.equal(status, 201, JSON.stringify(body));
  await server.waitForJobs();
  return getNewestImport(owner);
}

async function startInterruptedImport(t) {
  const createBody = () =>
    randomBytes(BODY_BYTES / 2)
      .toString('hex')
      .replace(/.{76}/g, '$&\r\n');
  const account = await createImapAccount(
    SUBJECTS.map(subject => ({
      raw: createRawMessage({Subject: subject}, createBody()),
    })),
  );
  const proxy = await startFaultyProxy(
    dovecot.port,
    (SUBJECTS.length / 2) * BODY_BYTES,
  );
  t.after(proxy.stop);
  const owner = await server.createOwner();
  const {id, importedCount} = await importAccount(owner, {
    ...account,
    port: proxy.port,
  });
  assert.ok(
    importedCount > 0 && importedCount < SUBJECTS.length,
    `importedCount is ${importedCount}`,
  );
  return {owner, id};
}

function getImportRow(id) {
  return server.context.db
    .selectFrom('mailImports')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
}

test('standard folders are mapped, and the rest go to Archive', async () => {
  const paths = [
    'INBOX',
    'Sent Items',
    'Drafts',
    'Junk',
    'Papierkorb',
    'Clients',
    'Projects.Küche',
  ];
  const owner = await server.createOwner();

  await importAccount(
    owner,
    await createImapAccount(paths.map(path => ({path, flags: ['\\Seen']}))),
  );

  assert.deepEqual(await getFolderCounts(owner), {
    inbox: [1, 0],
    sent: [1, 0],
    drafts: [1, 0],
    spam: [1, 0],
    trash: [1, 0],
    archive: [2, 0],
  });
});

test('the date, read state and star are kept', async () => {
  const date = new Date('2024-03-06T12:00:00Z');
  const owner = await server.createOwner();

  await importAccount(
    owner,
    await createImapAccount([{flags: ['\\Flagged'], date}]),
  );

  const [{receivedAt, isRead, isStarred}] = await listConversations(owner);
  assert.deepEqual(
    {receivedAt, isRead, isStarred},
    {receivedAt: date.toISOString(), isRead: false, isStarred: true},
  );
});

test('a folder that cannot be opened is skipped', async () => {
  const account = await createImapAccount([{path: 'Clients'}, {path: 'Junk'}]);
  await runAsRoot(
    'chmod',
    '0',
    `${dovecot.directory}/data/${account.username}/Maildir/.Clients`,
  );

  const {status, importedCount, skippedCount} = await importAccount(
    await server.createOwner(),
    account,
  );

  assert.deepEqual(
    {status, importedCount, skippedCount},
    {status: 'done', importedCount: 1, skippedCount: 1},
  );
});

test('a second import adds nothing', async () => {
  const account = await createImapAccount([{}, {path: 'Sent'}]);
  const owner = await server.createOwner();
  await importAccount(owner, account);

  const {importedCount, duplicateCount} = await importAccount(owner, account);

  assert.deepEqual(
    {importedCount, duplicateCount},
    {importedCount: 0, duplicateCount: 2},
  );
});

for (const [name, changes, expected] of [
  ['a wrong password', {password: 'guess'}, 'imap_login_failed'],
  ['an unknown host', {host: 'imap.odl.example'}, 'imap_host_not_found'],
  ['a closed port', {port: closedPort}, 'imap_unreachable'],
  [
    'a certificate for another name',
    {host: 'other.old.example'},
    'imap_tls_failed',
  ],
]) {
  test(`${name} is reported as ${expected}`, async () => {
    const {client} = await server.createOwner();

    const response = await client.post('/imports/imap', {
      ...(await createImapAccount([])),
      ...changes,
    });

    assert.equal(response.body.code, expected);
  });
}

test('the password is encrypted while the import runs, and then erased', async t => {
  const {id} = await startInterruptedImport(t);
  const runningRow = await getImportRow(id);

  await server.advanceClock(MINUTE_MS);

  assert.ok(!JSON.stringify(runningRow).includes(PASSWORD));
  assert.equal((await getImportRow(id)).encryptedImapAccount, null);
});

test('an import that is cut halfway resumes after a restart, with nothing missing or doubled', async t => {
  const {owner} = await startInterruptedImport(t);

  await server.stop();
  server = await startServer();
  await server.advanceClock(MINUTE_MS);

  const user = {client: server.createClient(owner.session.accessToken)};
  const {status, duplicateCount} = await getNewestImport(user);
  assert.deepEqual(
    {status, duplicateCount},
    {status: 'done', duplicateCount: 0},
  );
  assert.deepEqual((await listSubjects(user)).sort(), SUBJECTS.toSorted());
});
