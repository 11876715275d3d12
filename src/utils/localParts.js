import {removeTitle} from '@firmpost/common/initials';

const SHARED_LOCAL_PARTS = ['hello', 'info'];

/** Returns `first` and `first.last` for `displayName`, without accents. Empty for a name with no Latin letters. */
export function getPersonalLocalParts(displayName) {
  const words = removeTitle(displayName)
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9\s-]/g, '')
    .split(/\s+/)
    .filter(Boolean);
  return words.length > 1 ? [words[0], `${words[0]}.${words.at(-1)}`] : words;
}

export function suggestLocalParts(displayName) {
  return [
    ...new Set([...getPersonalLocalParts(displayName), ...SHARED_LOCAL_PARTS]),
  ];
}
