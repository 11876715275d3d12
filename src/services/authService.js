/** Returns `{signupId}`, and mails the code that `verifySignUp` takes. */
export async function signUp(client, {businessName, email, password}) {
  const {data} = await client.post('/auth/signup', {
    businessName,
    email,
    password,
  });
  return data;
}

export async function resendSignUpCode(client, signupId) {
  await client.post('/auth/signup/resend', {signupId});
}

export async function verifySignUp(client, credentials) {
  const {data} = await client.post('/auth/signup/verify', credentials);
  return data;
}

export async function signInWithPassword(client, credentials) {
  const {data} = await client.post('/auth/login', credentials);
  return data;
}

export async function requestMagicLink(client, email) {
  await client.post('/auth/magic', {email});
}

export async function signInWithCode(client, credentials) {
  const {data} = await client.post('/auth/magic/verify', credentials);
  return data;
}

export async function signInWithTotp(client, {totpToken, code}) {
  const {data} = await client.post('/auth/totp', {totpToken, code});
  return data;
}

export async function requestPasswordReset(client, email) {
  await client.post('/auth/password-reset', {email});
}

export async function confirmPasswordReset(client, credentials) {
  const {data} = await client.post('/auth/password-reset/confirm', credentials);
  return data;
}

export async function revokeCurrentSession(client) {
  const {refreshToken} = client.getSession();
  await client.post('/auth/logout', {refreshToken});
}
