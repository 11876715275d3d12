/** Returns a version 4 UUID. It uses Math.random, so it identifies records and is not a secret. */
export function createUuid() {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}
