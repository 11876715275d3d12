import {createConnectedDomain} from '../../harness/connectedDomains.js';
import {getSeededUsers} from '../company.js';

const DOMAIN_NAME = 'harborpine.example';

/** The company is moving to its own domain, and only the MX record is left to switch. */
export async function runSeedStep({context}) {
  const {maya} = await getSeededUsers(context);
  context.dnsResolver.setRecords(DOMAIN_NAME, 'MX', [
    {exchange: 'mail.oldhost.example', priority: 10},
  ]);
  await createConnectedDomain(context, maya.accountId, DOMAIN_NAME, [
    'spf',
    'dkim',
    'verification',
  ]);
}
