const TITLE_PATTERN = /^(dr|mr|mrs|ms|prof)\.? /i;

/** Reads "Maya Lind", "Dr. Maya Lind" and "Lind, Maya". An address is not a name. */
export function getFirstName(displayName = '') {
  const givenNames = /^[^\s,]+,(.+)/.exec(displayName)?.[1] ?? displayName;
  const [firstName] = givenNames
    .trim()
    .replace(TITLE_PATTERN, '')
    .split(/[\s,]/);
  return firstName.includes('@') ? '' : firstName;
}
