const TITLE_PATTERN = /^(dr|mr|mrs|ms|prof)\.? +(?=\S)/i;

/** Removes a leading title such as "Dr." from `name`. */
export function removeTitle(name) {
  return name.trim().replace(TITLE_PATTERN, '');
}

/** Returns the first letters of the first and last words of `name` after its title, or of an address's local part. */
export function getInitials(name) {
  const words = removeTitle(name)
    .replace(/@.*/, '')
    .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? ['?'];
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map(word => [...word][0].toUpperCase()).join('');
}
