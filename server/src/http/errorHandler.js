import {errorMessages} from '@firmpost/common/messages/index';
import {SECOND_MS} from '@firmpost/common/units';
import {ApiError} from '../errors.js';

function classifyError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return {
      status: error.statusCode,
      code: error.statusCode === 413 ? 'body_too_large' : 'bad_request',
    };
  }
  return {status: 500, code: 'internal_error'};
}

/** Answers `{code, message, fieldErrors?}` in the user's words, and logs the technical text. */
export function handleError(error, request, reply) {
  const {status, code, field, fieldErrors, retryAfterMs} = classifyError(error);
  const message = errorMessages[code];

  if (status === 500) {
    request.log.error({err: error}, 'Request failed');
  } else {
    // A parser's message can quote the request body, so only its code is logged.
    request.log.info(
      {code},
      error instanceof ApiError ? error.message : error.code,
    );
  }
  if (retryAfterMs) {
    reply.header('Retry-After', Math.ceil(retryAfterMs / SECOND_MS));
  }
  return reply.code(status).send({
    code,
    message,
    fieldErrors: field ? {[field]: message} : fieldErrors,
  });
}
