import {runAfterCommit} from './db/runInTransaction.js';

export function getRoomName(recordType, id) {
  return `${recordType}:${id}`;
}

// Deferred, so that a client never refetches before the change is visible.
function emitToRoom(context, roomName, eventName, payload) {
  runAfterCommit(context, () =>
    context.publishEvent({roomName, eventName, payload}),
  );
}

export function emitToMailbox(context, mailboxId, change) {
  emitToRoom(context, getRoomName('mailbox', mailboxId), 'change', change);
}

export function emitToAccount(context, accountId, change) {
  emitToRoom(context, getRoomName('account', accountId), 'change', change);
}

/** Returns a copy of `transaction` whose events are dropped, for bulk work that emits one at its end. */
export function muteLiveEvents(transaction) {
  return {...transaction, commitCallbacks: []};
}

/** Subscribes the sockets that connected before the user's mailbox existed. */
export function subscribeUserToMailbox(context, userId, mailboxId) {
  runAfterCommit(context, () =>
    context.socketServer
      .in(getRoomName('user', userId))
      .socketsJoin(getRoomName('mailbox', mailboxId)),
  );
}

export function disconnectSession(context, sessionId) {
  runAfterCommit(context, () =>
    context.socketServer
      .in(getRoomName('session', sessionId))
      .disconnectSockets(true),
  );
}

export function emitPushToMailbox(context, mailboxId, push) {
  emitToRoom(context, getRoomName('mailbox', mailboxId), 'push', push);
}
