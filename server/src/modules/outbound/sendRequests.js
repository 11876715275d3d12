import {randomUUID} from 'node:crypto';
import {DAY_MS} from '@firmpost/common/units';
import {ConflictError} from '../../errors.js';
import {addMilliseconds} from '../../time.js';
import {runWithMailboxLock} from '../storage/index.js';
import {
  deleteSendRequestsBefore,
  findSendResponse,
  insertSendRequest,
} from './sendRequestQueries.js';

/** How long a phone can stay offline and still retry a send without repeating it. */
const SEND_REQUEST_LIFETIME_MS = 30 * DAY_MS;

/** Resolves to the response to an earlier send with `idempotencyKey`, if any. Throws if the key was canceled. */
export async function findPreviousResponse(db, mailboxId, idempotencyKey) {
  const response = idempotencyKey
    ? await findSendResponse(db, mailboxId, idempotencyKey)
    : undefined;
  if (response?.isCanceled) {
    throw new ConflictError(
      'send_canceled',
      'idempotencyKey was canceled before its send arrived',
    );
  }
  return response;
}

/** Rejects any later send with `idempotencyKey`, such as a request that timed out and is still in transit. */
export async function cancelSendRequest(context, mailboxId, idempotencyKey) {
  await runWithMailboxLock(context, mailboxId, async ({db, clock}) => {
    if (!(await findSendResponse(db, mailboxId, idempotencyKey))) {
      await insertSendRequest(db, {
        id: randomUUID(),
        mailboxId,
        idempotencyKey,
        recipientCount: 0,
        response: {isCanceled: true},
        createdAt: clock.getCurrentTime(),
      });
    }
  });
}

export async function deleteExpiredSendRequests({db, clock}) {
  await deleteSendRequestsBefore(
    db,
    addMilliseconds(clock.getCurrentTime(), -SEND_REQUEST_LIFETIME_MS),
  );
}
