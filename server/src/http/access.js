/** Route options. A route with none of these requires a session. */
export const PUBLIC_ROUTE = {config: {access: 'public'}};
export const ADMIN_ROUTE = {config: {access: 'admin'}};
export const MAILBOX_ROUTE = {config: {access: 'mailbox'}};

/** Also open to a user who has a temporary password or is pending deletion. */
export const RESTRICTED_SESSION_ROUTE = {config: {access: 'restrictedSession'}};

export function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}
