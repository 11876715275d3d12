export async function fetchDomains(client) {
  const {data} = await client.get('/domains');
  return data.items;
}

export async function checkFreeDomain(client, name) {
  const {data} = await client.get('/domains/check', {params: {name}});
  return data;
}

export async function reserveFreeDomain(client, name) {
  const {data} = await client.post('/domains/reserve', {name});
  return data;
}

export async function connectDomain(client, name) {
  const {data} = await client.post('/domains', {name});
  return data;
}

export async function renameDomain(client, {domainId, name}) {
  await client.patch(`/domains/${domainId}`, {name});
}

export async function removeDomain(client, domainId) {
  await client.delete(`/domains/${domainId}`);
}

export async function verifyDomain(client, domainId) {
  const {data} = await client.post(`/domains/${domainId}/verify`);
  return data;
}

export async function moveMailboxes(client, domainId) {
  await client.post(`/domains/${domainId}/move-mailboxes`);
}
