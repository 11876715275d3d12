import {getHost} from '../bookingPages/index.js';
import {lockOwnCalendar} from '../calendar/index.js';
import {runWithMailboxLock} from '../storage/index.js';

/** Calls `operation(transaction, {host, calendar})` while neither the page nor the calendar can change. */
export function runWithHostLock(context, mailboxId, operation) {
  return runWithMailboxLock(context, mailboxId, async transaction => {
    const host = await getHost(transaction.db, mailboxId);
    const calendar = await lockOwnCalendar(transaction.db, mailboxId);
    return operation(transaction, {host, calendar});
  });
}
