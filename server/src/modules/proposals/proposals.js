import {getZoneCity} from '@firmpost/common/timeZones';
import {ConflictError, InvalidInputError} from '../../errors.js';
import {getParticipant} from '../../mime/addresses.js';
import {signId, verifySignedId} from '../../secrets.js';
import {formatShortTime} from '../../text/formatShortTime.js';
import {renderView} from '../../views.js';
import {getHost, getPageUrl} from '../bookingPages/index.js';
import {findMessage} from '../messages/index.js';

const TOKEN_PURPOSE = 'proposal';

/** Resolves to the HTML of a draft's proposed times: buttons that lead to the sender's booking page. */
export async function renderProposal(
  {config, db},
  {draftId, mailboxId, identity, proposedTimes},
) {
  if (proposedTimes.length === 0) {
    return '';
  }
  const errorOptions = {field: 'proposedTimes'};
  if (identity.kind === 'alias') {
    throw new InvalidInputError(
      'proposal_from_alias',
      'fromAddress is an alias',
      errorOptions,
    );
  }
  const {page, isBookable} = await getHost(db, mailboxId);
  if (!isBookable) {
    throw new ConflictError(
      'proposal_needs_booking_page',
      `Mailbox ${mailboxId} has no enabled booking page`,
      errorOptions,
    );
  }
  const url = `${getPageUrl(config, page)}?proposal=${signId(config, TOKEN_PURPOSE, draftId)}`;
  const starts = [
    ...new Set(proposedTimes.map(time => time.toISOString())),
  ].sort();
  return renderView('mail/proposal', {
    url,
    durationMin: page.durationMin,
    city: getZoneCity(page.timezone),
    buttons: starts.map(start => ({
      url: `${url}&start=${start}`,
      label: formatShortTime(new Date(start), page.timezone),
    })),
  });
}

/** Resolves to `undefined` for a token that is missing or damaged, or whose message was deleted. */
export async function findProposalMessage({config, db}, mailboxId, token = '') {
  const messageId = verifySignedId(config, TOKEN_PURPOSE, token);
  return messageId && findMessage(db, mailboxId, messageId);
}

/** The `{address, name}` of those in To and Cc, whom everyone with the link has already seen. */
export async function listInvitees(context, mailboxId, token) {
  const message = await findProposalMessage(context, mailboxId, token);
  return message
    ? [...message.to, ...message.cc].map(address =>
        getParticipant(message, address),
      )
    : [];
}
