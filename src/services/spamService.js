const LIST_PATHS = {blocked: '/blocked-senders', allowed: '/allowed-senders'};

export async function fetchSpamSettings(client) {
  const {data} = await client.get('/spam-settings');
  return data;
}

export async function saveSpamSettings(client, settings) {
  const {data} = await client.put('/spam-settings', settings);
  return data;
}

/** `list` is `blocked` or `allowed`. */
export async function fetchSenderRules(client, list, cursor) {
  const {
    data: {items, nextCursor},
  } = await client.get(LIST_PATHS[list], {params: {cursor}});
  return nextCursor
    ? [...items, ...(await fetchSenderRules(client, list, nextCursor))]
    : items;
}

export async function addSenderRule(client, list, address) {
  const {data} = await client.post(LIST_PATHS[list], {address});
  return data;
}

export async function deleteSenderRule(client, list, ruleId) {
  await client.delete(`${LIST_PATHS[list]}/${ruleId}`);
}
