import {sql} from 'kysely';

/** `column = any(values)`. Unlike `in`, it takes one parameter and accepts an empty array. */
export function isAnyOf(column, values) {
  return sql`${sql.ref(column)} = any(${values})`;
}

/** pg would send a JavaScript array as a PostgreSQL array, which is not valid JSON. */
export function toJsonb(value) {
  return sql`${JSON.stringify(value)}::jsonb`;
}

/** The `do update set` object of an upsert that overwrites every column of `row`. */
export function toExcludedColumns(row) {
  return Object.fromEntries(
    Object.keys(row).map(column => [column, sql.ref(`excluded.${column}`)]),
  );
}
