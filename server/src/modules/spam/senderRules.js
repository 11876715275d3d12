import {NotFoundError} from '../../errors.js';
import {emitToMailbox} from '../../liveEvents.js';
import {createPage, decodeCursor} from '../../pagination.js';
import {
  deleteSenderRule,
  listSenderRuleRows,
  upsertSenderRules,
} from './queries.js';

const PAGE_SIZE = 500;

export async function listSenderRules({db}, mailboxId, {action, cursor}) {
  const afterAddress = cursor ? decodeCursor(cursor, /^[^\0]+$/) : '';
  const rows = await listSenderRuleRows(db, mailboxId, {
    action,
    afterAddress,
    limit: PAGE_SIZE + 1,
  });
  return createPage(rows, PAGE_SIZE, rule => rule.address);
}

/** An address has one rule, so the later of `block` and `allow` wins. */
export async function setSenderRule(context, mailboxId, {action, address}) {
  const [rule] = await upsertSenderRules(context.db, mailboxId, action, [
    address,
  ]);
  emitToMailbox(context, mailboxId, {topic: 'spam'});
  return rule;
}

export async function removeSenderRule(context, mailboxId, {action, id}) {
  if (!(await deleteSenderRule(context.db, {mailboxId, action, id}))) {
    throw new NotFoundError('Sender rule', id);
  }
  emitToMailbox(context, mailboxId, {topic: 'spam'});
}
