async function createSessionRequest(server, {client, email, password}) {
  await server.publicClient.post('/auth/login', {email, password});
  const {body} = await client.get('/sessions');
  return {id: body.items.find(session => !session.isCurrent).id};
}

export const routes = {
  'GET /me': {},
  'PATCH /me': {},
  'PUT /me/password': {},
  'PUT /me/initial-password': {},
  'POST /me/recovery-email': {},
  'POST /me/recovery-email/verify': {},
  'POST /me/totp': {},
  'POST /me/totp/verify': {},
  'POST /me/totp/recovery-codes': {},
  'POST /me/totp/disable': {},
  'POST /me/deletion': {},
  'DELETE /me/deletion': {},
  'GET /sessions': {},
  'DELETE /sessions/:id': {createRequest: createSessionRequest},
  'POST /feature-requests': {},
};
