import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@firmpost/common/units';
import {startTestServer} from '../../../test/support/testServer.js';
import {enqueueJob} from '../../jobs/enqueueJob.js';

const server = await startTestServer({settings: {LOG_LEVEL: 'silent'}});
const {db} = server.context;

test('deleteExhaustedJobs deletes only jobs that will not run again', async () => {
  await enqueueJob(
    db,
    'scanAttachments',
    {attachmentIds: ['malformed']},
    {maxAttemptCount: 1},
  );
  await enqueueJob(db, 'sendSignupCode', {}, {delayMs: DAY_MS});
  await server.waitForJobs();

  await server.runJob('deleteExhaustedJobs');

  assert.deepEqual(
    await db
      .selectFrom('graphileWorker.jobs')
      .select('taskIdentifier')
      .where('taskIdentifier', 'in', ['scanAttachments', 'sendSignupCode'])
      .execute(),
    [{taskIdentifier: 'sendSignupCode'}],
  );
});
