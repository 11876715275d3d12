import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@firmpost/common/units';
import {createTemporaryDatabase} from '../../../../dev/harness/databases.js';
import {advanceJobs} from '../../../../dev/harness/jobQueue.js';
import {sendMessage} from '../../../test/support/mail.js';
import {startServerOnDatabase} from '../../../test/support/testServer.js';
import {openDatabase} from '../../db/openDatabase.js';

async function advanceWhileStopped({config, logger, clock}, durationMs) {
  const {db} = await openDatabase(config, logger);
  clock.addOffset(durationMs);
  await advanceJobs(db, durationMs);
  await db.destroy();
}

test('a reminder that fell due while the server was down fires once after it starts', async t => {
  const database = await createTemporaryDatabase();
  const firstServer = await startServerOnDatabase(database.url);
  const message = await sendMessage(
    firstServer,
    await firstServer.createOwner(),
    {followUpDays: 1, bodyHtml: ''},
  );
  await firstServer.stop();
  await advanceWhileStopped(firstServer.context, 2 * DAY_MS);

  const server = await startServerOnDatabase(database.url, {
    dependencies: {clock: firstServer.context.clock},
  });
  t.after(() => server.stop().then(database.drop));
  await server.waitForJobs();
  const listNotifications = () =>
    server.context.db.selectFrom('notifications').select('kind').execute();
  const afterStart = await listNotifications();
  await server.runJob('sendFollowUpReminder', {messageId: message.id});

  assert.deepEqual(afterStart, [{kind: 'followup'}]);
  assert.deepEqual(await listNotifications(), afterStart);
});
