import {dkimSign} from 'mailauth';
import MailComposer from 'nodemailer/lib/mail-composer';

/** The key that signs system mail and the mail of every free domain. */
export function getZoneSigningKey(config) {
  return {
    signingDomain: config.freeDomainZone,
    selector: config.dkimSelector,
    privateKey: config.dkimPrivateKey,
  };
}

/**
 * Builds a MIME message from nodemailer's `mailOptions` and DKIM-signs it. mailauth signs because
 * nodemailer's signer silently sends unsigned mail when its key is invalid.
 */
export async function composeSignedMessage(mailOptions, signingKey) {
  const composer = new MailComposer({
    ...mailOptions,
    newline: 'windows',
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  const unsigned = await composer.compile().build();
  const {signatures, errors} = await dkimSign(unsigned, {
    signatureData: [{...signingKey}],
  });
  if (errors.length > 0 || !signatures) {
    throw new Error(
      `DKIM signing failed for signingDomain ${signingKey.signingDomain}`,
    );
  }
  return Buffer.concat([Buffer.from(signatures), unsigned]);
}
