/** Returns `{secret, uri}` for an authenticator app. */
export async function startTotpSetup(client, {password}) {
  const {data} = await client.post('/me/totp', {password});
  return data;
}

/** Returns the recovery codes. */
export async function enableTotp(client, {code}) {
  const {data} = await client.post('/me/totp/verify', {code});
  return data.recoveryCodes;
}

export async function replaceRecoveryCodes(client, {password}) {
  const {data} = await client.post('/me/totp/recovery-codes', {password});
  return data.recoveryCodes;
}

export async function disableTotp(client, {password}) {
  await client.post('/me/totp/disable', {password});
}
