export const validation = {
  required: 'This is required.',
  invalid: 'This isn’t valid.',
  singleLine: 'Keep this on one line, with no hidden characters.',
  urlInvalid: 'Enter a web address, such as example.com.',
  timeInvalid: 'Choose a valid date and time.',
};

export const errors = {
  invalid_input: 'Some details need fixing.',
  bad_request: 'That request couldn’t be understood.',
  unauthorized: 'Your session has ended. Sign in again.',
  forbidden: 'Only an admin can do that.',
  not_found: 'We couldn’t find that. It may have been deleted.',
  body_too_large: 'That’s more than the 2 MB that can be saved at once.',
  internal_error: 'Something went wrong on our side.',
};
