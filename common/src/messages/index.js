import * as accounts from './accounts.js';
import * as booking from './booking.js';
import * as calendar from './calendar.js';
import * as general from './general.js';
import * as mail from './mail.js';
import * as portability from './portability.js';
import * as websites from './websites.js';
import * as writing from './writing.js';

const AREAS = [
  general,
  accounts,
  mail,
  writing,
  calendar,
  booking,
  portability,
  websites,
];

/** English text for each schema message, keyed without the `validation.` prefix. */
export const validationMessages = Object.assign(
  {},
  ...AREAS.map(area => area.validation),
);

/** English text for each API error code. */
export const errorMessages = Object.assign(
  {},
  ...AREAS.map(area => area.errors),
);
