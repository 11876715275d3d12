import {removeTitle} from '@firmpost/common/initials';

/** Reads "Maya Lind", "Dr. Maya Lind" and "Lind, Maya". An address is not a name. */
export function getFirstName(displayName = '') {
  const givenNames = /^[^\s,]+,(.+)/.exec(displayName)?.[1] ?? displayName;
  const [firstName] = removeTitle(givenNames).split(/[\s,]/);
  return firstName.includes('@') ? '' : firstName;
}
