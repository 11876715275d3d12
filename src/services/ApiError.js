import i18n from '../i18n';

const CONNECTION_ERROR_CODES = ['offline', 'network_error', 'timeout'];
const GATEWAY_ERROR_STATUSES = [408, 502, 503, 504];

/** Whether the request failed on its way to or from the server. */
export function isConnectionError({code, status}) {
  return (
    CONNECTION_ERROR_CODES.includes(code) ||
    GATEWAY_ERROR_STATUSES.includes(status)
  );
}

/** Whether the request may succeed unchanged once the connection or the session is back. */
export function isTransientError(error) {
  return isConnectionError(error) || error.status === 401;
}

/** A failed request. `message` is always worded for the user; `status` is 0 when no response arrived. */
export class ApiError extends Error {
  constructor({status = 0, code, message, fieldErrors}) {
    super(message ?? i18n.t(`app.requestErrors.${code}`));
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }

  /** A `body` outside the API's error format, such as a proxy's HTML page, becomes `server_error`. */
  static fromResponse(status, body) {
    if (typeof body?.code !== 'string' || typeof body.message !== 'string') {
      return new ApiError({status, code: 'server_error'});
    }
    const {code, message, fieldErrors} = body;
    return new ApiError({status, code, message, fieldErrors});
  }
}
