import {getDomain} from '../../../server/src/modules/domains/index.js';
import {
  isRecordPublished,
  publishRecords,
  removeRecord,
} from '../../harness/connectedDomains.js';

export function registerActions(app, {context}) {
  const {db, dnsResolver} = context;

  async function listConnectedDomains() {
    const rows = await db
      .selectFrom('domains')
      .innerJoin('accounts', 'accounts.id', 'domains.accountId')
      .select(['domains.id', 'accountId', 'accounts.name as accountName'])
      .where('source', '=', 'connected')
      .orderBy('domains.createdAt', 'desc')
      .execute();
    return Promise.all(
      rows.map(async ({id, accountId, accountName}) => ({
        ...(await getDomain(context, accountId, id)),
        accountName,
      })),
    );
  }

  async function getConnectedDomain(domainId) {
    const {accountId} = await db
      .selectFrom('domains')
      .select('accountId')
      .where('id', '=', domainId)
      .executeTakeFirstOrThrow();
    return getDomain(context, accountId, domainId);
  }

  async function addPublishedFlags(domain) {
    const records = domain.records.map(async record => ({
      ...record,
      isPublished: await isRecordPublished(dnsResolver, record),
    }));
    return {...domain, records: await Promise.all(records)};
  }

  // The fake DNS is in memory, so after a restart it gets back what each last check found.
  app.addHook('onReady', async () => {
    for (const domain of await listConnectedDomains()) {
      await publishRecords(
        dnsResolver,
        domain,
        domain.records.filter(record => record.ok).map(record => record.kind),
      );
    }
  });

  app.get('/api/domains', async () => ({
    items: await Promise.all(
      (await listConnectedDomains()).map(addPublishedFlags),
    ),
  }));

  app.post('/api/domains/:id/publish', async ({params, body}) => {
    await publishRecords(
      dnsResolver,
      await getConnectedDomain(params.id),
      body.kinds,
    );
    return {};
  });

  app.post('/api/domains/:id/unpublish', async ({params, body}) => {
    const {records} = await getConnectedDomain(params.id);
    for (const record of records.filter(({kind}) =>
      body.kinds.includes(kind),
    )) {
      await removeRecord(dnsResolver, record);
    }
    return {};
  });
}
