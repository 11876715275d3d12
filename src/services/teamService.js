// Transferring mail takes several seconds for every 10,000 messages.
const REMOVAL_TIMEOUT_MS = 150_000;

export async function fetchMailboxes(client) {
  const {data} = await client.get('/mailboxes');
  return data.items;
}

/** The first call creates the caller's mailbox. Later ones add a teammate, and include `temporaryPassword`. */
export async function createMailbox(client, fields) {
  const {data} = await client.post('/mailboxes', fields);
  return data;
}

export async function changeRole(client, {mailboxId, role}) {
  await client.patch(`/mailboxes/${mailboxId}`, {role});
}

/** Returns the temporary password, or null when a reset link was mailed instead. */
export async function resetTeammatePassword(client, mailboxId) {
  const {data} = await client.post(`/mailboxes/${mailboxId}/reset-password`);
  return data.temporaryPassword;
}

export async function removeTeammate(client, {mailboxId, ...removal}) {
  await client.delete(`/mailboxes/${mailboxId}`, {
    params: removal,
    timeout: REMOVAL_TIMEOUT_MS,
  });
}
