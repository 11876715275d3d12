import {InvalidInputError} from './errors.js';

const TIME_SORT_KEY_PATTERN =
  /^\d{1,14} [0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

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

/** Like `createPage`, for rows sorted by the date in `timeField` and then by `id`. */
export function createTimePage(rows, pageSize, timeField) {
  return createPage(
    rows,
    pageSize,
    row => `${row[timeField].getTime()} ${row.id}`,
  );
}

/** Returns the `timeField` and `id` of the previous page's last row, or `undefined` with no `cursor`. */
export function decodeTimeCursor(cursor, timeField) {
  if (!cursor) {
    return undefined;
  }
  const [epochMs, id] = decodeCursor(cursor, TIME_SORT_KEY_PATTERN).split(' ');
  return {[timeField]: new Date(Number(epochMs)), id};
}

export function createSinglePage(items) {
  return {items, nextCursor: null};
}
