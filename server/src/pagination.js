import {InvalidInputError} from './errors.js';

/**
 * Turns up to `pageSize + 1` rows into `{items, nextCursor}`. The extra row shows that another page
 * exists. `getSortKey` returns the string that the next page starts after.
 */
export function createPage(rows, pageSize, getSortKey) {
  const items = rows.slice(0, pageSize);
  const nextCursor =
    rows.length > pageSize
      ? Buffer.from(getSortKey(items.at(-1))).toString('base64url')
      : null;
  return {items, nextCursor};
}

/** Returns the sort key in `cursor`, which must match `sortKeyPattern`. */
export function decodeCursor(cursor, sortKeyPattern) {
  const sortKey = Buffer.from(String(cursor), 'base64url').toString();
  if (!sortKeyPattern.test(sortKey)) {
    throw new InvalidInputError('bad_request', 'cursor is malformed');
  }
  return sortKey;
}
