import {validationMessages} from '@firmpost/common/messages/index';
import {ValidationError} from 'yup';
import {InvalidInputError} from '../errors.js';

function toFieldErrors({inner}) {
  const fieldErrors = {};
  for (const {path, message} of inner.filter(error => error.path)) {
    const [field] = path.split(/[.[]/);
    fieldErrors[field] ??=
      validationMessages[message.replace(/^validation\./, '')] ??
      validationMessages.invalid;
  }
  return fieldErrors;
}

/** Returns `input` as `schema` normalizes it, without unknown fields, or throws `invalid_input`. */
export function validateInput(schema, input) {
  try {
    return schema.validateSync(input ?? {}, {
      abortEarly: false,
      stripUnknown: true,
      disableStackTrace: true,
    });
  } catch (error) {
    // Yup throws a TypeError on JSON with keys such as `toString` or `constructor`.
    if (!(error instanceof ValidationError || error instanceof TypeError)) {
      throw error;
    }
    const fieldErrors =
      error instanceof ValidationError ? toFieldErrors(error) : {};
    throw new InvalidInputError(
      'invalid_input',
      `${error.name} in fields [${Object.keys(fieldErrors)}]`,
      {fieldErrors},
    );
  }
}
