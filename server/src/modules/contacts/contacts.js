import {isEmailAddress} from '@firmpost/common/schemas/fields';
import {tokenizeText} from '../../text/tokenizeText.js';
import {listAccountMailboxes} from '../mailboxes/index.js';
import {listMatchingContacts, upsertContacts} from './queries.js';

/** More than fit between the field and the keyboard. */
const MAX_SUGGESTION_COUNT = 8;
const NO_REPLY_PATTERN = /^(no|do[-_.]?not)[-_.]?reply|^mailer-daemon@/;

/** Each token follows a space, so a search for a space and a prefix matches the start of a word. */
function toSpacedTokens(text) {
  return tokenizeText(text).map(token => ` ${token}`);
}

function toSearchText({address, name}) {
  return toSpacedTokens(`${name} ${address}`).join('');
}

/** Remembers `addresses`, which are the sender or recipients of `message`, for completion. */
export async function recordContacts(
  {db},
  {mailboxId, state, displayNames, receivedAt},
  addresses,
) {
  const contacts = addresses
    .filter(
      address => isEmailAddress(address) && !NO_REPLY_PATTERN.test(address),
    )
    .map(address => ({address, name: displayNames[address] ?? ''}));
  if (contacts.length > 0) {
    await upsertContacts(db, {
      mailboxId,
      sentCount: state === 'received' ? 0 : 1,
      lastSeenAt: receivedAt,
      addresses: contacts.map(contact => contact.address),
      names: contacts.map(contact => contact.name),
      searchTexts: contacts.map(toSearchText),
    });
  }
}

/** People whom the caller has written to come first, then teammates, then other senders. */
export async function suggestContacts({db}, {accountId, mailboxId}, query) {
  const prefixes = toSpacedTokens(query);
  const [contacts, mailboxes] = await Promise.all([
    listMatchingContacts(db, mailboxId, prefixes, MAX_SUGGESTION_COUNT),
    listAccountMailboxes(db, accountId),
  ]);
  const teammates = mailboxes
    .filter(mailbox => mailbox.id !== mailboxId)
    .map(({address, displayName}) => ({address, name: displayName}))
    .filter(teammate =>
      prefixes.every(prefix => toSearchText(teammate).includes(prefix)),
    );

  const ranked = [
    ...contacts.filter(contact => contact.sentCount > 0),
    ...teammates,
    ...contacts.filter(contact => contact.sentCount === 0),
  ];
  const namesByAddress = new Map(
    ranked.map(({address, name}) => [address, name]),
  );
  return [...namesByAddress]
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([address, name]) => ({address, name}));
}
