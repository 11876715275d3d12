import {authenticate} from 'mailauth';

const ENFORCING_POLICIES = ['quarantine', 'reject'];
/** Each costs a DNS query, and real mail has two or three. */
const MAX_SIGNATURE_COUNT = 10;

/** Checks SPF, DKIM and DMARC, and resolves to whether the From domain's policy disowns the message. */
export async function checkDmarcFailure(
  {config, dnsResolver, logger},
  raw,
  {ip, helo, sender},
) {
  try {
    const {dmarc, dkim} = await authenticate(raw, {
      ip,
      helo,
      sender,
      mta: config.mailHostname,
      resolver: dnsResolver.resolveRecords,
      maxSignatures: MAX_SIGNATURE_COUNT,
      disableArc: true,
      disableBimi: true,
    });
    // DMARC is not evaluated for several From domains, which a forger could use to avoid it.
    return dmarc
      ? dmarc.status.result === 'fail' &&
          ENFORCING_POLICIES.includes(dmarc.policy)
      : dkim.headerFrom.length > 1;
  } catch (error) {
    // DNS failures are results, not errors. This is a malformed message, which is still delivered.
    logger.warn(
      {errorName: error.name, code: error.code},
      'Sender not authenticated',
    );
    return false;
  }
}
