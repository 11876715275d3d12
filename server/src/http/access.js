/** Route options. A route with none of these requires a session. */
export const PUBLIC_ROUTE = {config: {access: 'public'}};
export const ADMIN_ROUTE = {config: {access: 'admin'}};
export const MAILBOX_ROUTE = {config: {access: 'mailbox'}};

export function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}
