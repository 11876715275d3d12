const POLL_INTERVAL_MS = 1000;

/** GETs `path` under `/api`, or POSTs `body` to it. */
export async function callApi(path, body) {
  const options = body && {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(body),
  };
  const response = await fetch(`/api${path}`, options);
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.message);
  }
  return result;
}

/** Calls `onChange` with the result of `path` now and whenever it changes, until `signal` aborts. */
export async function watchApi(path, signal, onChange) {
  let previousJson;

  async function pollApi() {
    // A failed poll means that the server is restarting, and the next one recovers.
    const result = await callApi(path).catch(() => undefined);
    if (signal.aborted) {
      return;
    }
    if (result && JSON.stringify(result) !== previousJson) {
      previousJson = JSON.stringify(result);
      onChange(result);
    }
    setTimeout(pollApi, POLL_INTERVAL_MS);
  }
  await pollApi();
}
