import {ConflictError} from '../../errors.js';
import {readAttachmentContent} from '../attachments/index.js';
import {listMailboxAddresses} from '../mailboxes/index.js';
import {createAddressReplacer} from './createAddressReplacer.js';

/** A file cannot be edited safely, so the send is rejected. Compressed content is not searched. */
async function assertAttachmentsConceal(db, attachments, revealsAddress) {
  for (const attachment of attachments) {
    const content = await readAttachmentContent(db, attachment);
    if (
      revealsAddress(
        `${attachment.name} ${attachment.contentId} ${content.toString('latin1')}`,
      )
    ) {
      throw new ConflictError(
        'attachment_reveals_address',
        `Attachment ${attachment.id} contains a real address of the mailbox`,
      );
    }
  }
}

/** Resolves to `{draft, body}` for mail from an alias, with none of the mailbox's real addresses in them. */
export async function concealRealAddresses({db}, {draft, body}) {
  const {mailboxId, identity, source, to, cc, bcc} = draft;
  const realAddresses = (await listMailboxAddresses(db, mailboxId))
    .filter(({kind}) => kind !== 'alias')
    .map(({address}) => address);
  const replaceAddresses = createAddressReplacer(
    realAddresses,
    identity.address,
  );
  const normalizeAlias = createAddressReplacer([], identity.address);
  const revealsAddress = text =>
    replaceAddresses(text) !== normalizeAlias(text);
  const dropRevealing = texts =>
    texts.filter(text => text && !revealsAddress(text));
  // `maya@acme.com` contains `maya@acme.co`, but is someone else.
  const isOwnRecipient = address =>
    realAddresses.includes(address) ||
    (revealsAddress(address) &&
      !realAddresses.some(real => address.startsWith(real)));
  await assertAttachmentsConceal(
    db,
    [...draft.attachments, ...body.inlineImages],
    revealsAddress,
  );

  return {
    body: {
      ...body,
      html: replaceAddresses(body.html),
      text: replaceAddresses(body.text),
    },
    draft: {
      ...draft,
      subject: replaceAddresses(draft.subject),
      displayNames: Object.fromEntries(
        Object.entries(draft.displayNames).map(([address, name]) => [
          address,
          replaceAddresses(name),
        ]),
      ),
      // A copy to oneself is still delivered, as a blind one.
      to: to.filter(address => !isOwnRecipient(address)),
      cc: cc.filter(address => !isOwnRecipient(address)),
      bcc: [...bcc, ...[...to, ...cc].filter(isOwnRecipient)],
      source: source && {
        ...source,
        referenceIds: dropRevealing(source.referenceIds),
        internetMessageId: dropRevealing([source.internetMessageId])[0],
      },
    },
  };
}
