const TIMEOUT_MS = 15_000;

/** Posts `body`, or with none sends a GET. Rejects with an error that has the API's fields. */
export async function requestJson(path, body) {
  let response;
  let result;
  try {
    response = await fetch(path, {
      signal: AbortSignal.timeout(TIMEOUT_MS),
      ...(body && {
        method: 'POST',
        headers: {'Content-Type': 'application/json'},
        body: JSON.stringify(body),
      }),
    });
    result = await response.json();
  } catch {
    throw new Error(
      'That didn’t go through. Check your connection and try again.',
    );
  }
  if (!response.ok) {
    throw Object.assign(new Error(), result);
  }
  return result;
}
