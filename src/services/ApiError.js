import i18n from '../i18n';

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
