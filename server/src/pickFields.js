export function pickFields(record, fields) {
  return Object.fromEntries(fields.map(field => [field, record[field]]));
}
