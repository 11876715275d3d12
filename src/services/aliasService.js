export async function fetchAliases(client) {
  const {data} = await client.get('/aliases');
  return data.items;
}

export async function createAlias(client, {localPart}) {
  const {data} = await client.post('/aliases', {localPart});
  return data;
}

export async function updateAlias(client, {id, enabled}) {
  const {data} = await client.patch(`/aliases/${id}`, {enabled});
  return data;
}

export async function deleteAlias(client, aliasId) {
  await client.delete(`/aliases/${aliasId}`);
}
