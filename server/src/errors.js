/**
 * A rejected request. `code` selects the user's text from `errorMessages`, while `message` is
 * technical and only logged. `field` names the body field that the text is shown beside.
 */
export class ApiError extends Error {
  constructor(code, message, {field, fieldErrors, retryAfterMs} = {}) {
    super(message);
    this.name = new.target.name;
    this.code = code;
    this.field = field;
    this.fieldErrors = fieldErrors;
    this.retryAfterMs = retryAfterMs;
  }
}

export class InvalidInputError extends ApiError {
  status = 400;
}

export class UnauthorizedError extends ApiError {
  status = 401;
}

export class ForbiddenError extends ApiError {
  status = 403;
}

export class NotFoundError extends ApiError {
  status = 404;

  constructor(recordType, id, {code = 'not_found', field} = {}) {
    super(code, `${recordType} ${id} not found`, {field});
  }
}

export class ConflictError extends ApiError {
  status = 409;
}

export class TooLargeError extends ApiError {
  status = 413;
}

export class RateLimitError extends ApiError {
  status = 429;
}

/** A fault that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}
