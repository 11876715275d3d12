import {isEmailAddress} from '@firmpost/common/schemas/fields';
import {getParticipant} from '../../mime/addresses.js';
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

/** Of several `{address, name, lastSeenAt}` with one address, the last counts. */
async function recordContacts(db, mailboxId, candidates, sentCount) {
  const contactsByAddress = new Map(
    candidates.map(contact => [contact.address, contact]),
  );
  const contacts = [...contactsByAddress.values()].filter(
    ({address}) => isEmailAddress(address) && !NO_REPLY_PATTERN.test(address),
  );
  if (contacts.length > 0) {
    await upsertContacts(db, {
      mailboxId,
      sentCount,
      addresses: contacts.map(contact => contact.address),
      names: contacts.map(contact => contact.name),
      searchTexts: contacts.map(toSearchText),
      lastSeenTimes: contacts.map(contact => contact.lastSeenAt),
    });
  }
}

function toContact(message, address) {
  return {...getParticipant(message, address), lastSeenAt: message.receivedAt};
}

/** Remembers the senders of results of `storeMessages` for completion, except of spam and automatic mail. */
export function recordSenders({db}, mailboxId, messages) {
  const contacts = messages
    .filter(({folder, isAutomatic}) => folder !== 'spam' && !isAutomatic)
    .map(message => toContact(message, message.fromAddress));
  return recordContacts(db, mailboxId, contacts, 0);
}

/** Remembers `addresses`, to which `message` was sent, for completion. */
export function recordRecipients({db}, message, addresses) {
  const contacts = addresses.map(address => toContact(message, address));
  return recordContacts(db, message.mailboxId, contacts, 1);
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
