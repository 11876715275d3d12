import assert from 'node:assert/strict';

async function readBody(response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers
    .get('content-type')
    ?.startsWith('application/json');
  return isJson ? JSON.parse(bytes) : bytes;
}

/** Each method resolves to `{status, headers, body}`. `body` is a Buffer unless it is JSON. */
export function createHttpClient(baseUrl, getAccessToken = () => undefined) {
  async function sendRequest(method, path, body, headers) {
    const accessToken = await getAccessToken();
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
        ...(isJson && {'Content-Type': 'application/json'}),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return {
      status: response.status,
      headers: response.headers,
      body: await readBody(response),
    };
  }

  return {
    sendRequest,
    get: (path, query) =>
      sendRequest(
        'GET',
        query ? `${path}?${new URLSearchParams(query)}` : path,
      ),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path, body) => sendRequest('DELETE', path, body),
  };
}

/** Returns the body of a response, and fails the test unless its status is a success. */
export function getSuccessBody({status, body}) {
  assert.ok(
    status < 300,
    `Request failed with ${status}: ${JSON.stringify(body)}`,
  );
  return body;
}

/** A multipart body with `content` in the field `file`. */
export function createFileForm(fileName, content, type) {
  const form = new FormData();
  form.set('file', new Blob([content], {type}), fileName);
  return form;
}
