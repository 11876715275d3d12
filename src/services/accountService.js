export async function fetchProfile(client) {
  const {data} = await client.get('/me');
  return data;
}

export async function updateProfile(client, changes) {
  await client.patch('/me', changes);
}

export async function changePassword(client, {currentPassword, password}) {
  await client.put('/me/password', {currentPassword, password});
}

export async function replaceTemporaryPassword(client, {password}) {
  await client.put('/me/initial-password', {password});
}

export async function requestRecoveryEmailChange(client, {email, password}) {
  await client.post('/me/recovery-email', {email, password});
}

export async function confirmRecoveryEmail(client, {code}) {
  await client.post('/me/recovery-email/verify', {code});
}

export async function fetchSessions(client) {
  const {data} = await client.get('/sessions');
  return data.items;
}

export async function revokeSession(client, sessionId) {
  await client.delete(`/sessions/${sessionId}`);
}

export async function sendFeatureRequest(client, {text}) {
  await client.post('/feature-requests', {text});
}

export async function requestDeletion(client, {password}) {
  await client.post('/me/deletion', {password});
}

export async function cancelDeletion(client) {
  await client.delete('/me/deletion');
}
