import {createConnectedDomain} from '../../../dev/harness/connectedDomains.js';
import {createUniqueName} from './testServer.js';

/** Adds an active connected domain to the account of `owner`. */
export function addActiveDomain(
  {context},
  owner,
  name = `${createUniqueName('own')}.example`,
) {
  return createConnectedDomain(context, owner.accountId, name);
}

export function getRecord(domain, kind) {
  return domain.records.find(record => record.kind === kind);
}

export async function fetchDomain({client, domain}) {
  return (await client.get(`/domains/${domain.id}`)).body;
}

export async function requestVerification({client, domain}) {
  return (await client.post(`/domains/${domain.id}/verify`)).body;
}

export async function listExternalSubjects({externalMail}, recipient) {
  const messages = await externalMail.listMessages(recipient);
  return messages.map(message => message.subject);
}

export async function expireDomain({context}, {id}) {
  await context.db
    .updateTable('domains')
    .set({status: 'expired'})
    .where('id', '=', id)
    .execute();
}
