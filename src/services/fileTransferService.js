import {REQUEST_TIMEOUT_MS} from './api';
import {ApiError} from './ApiError';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Runs `startTransfer({signal, onProgress})`, and aborts it when `signal` does
 * or after REQUEST_TIMEOUT_MS without progress. Rejects with an `ApiError`.
 */
async function runTransfer(startTransfer, {signal, onProgress}) {
  if (signal?.aborted) {
    throw new ApiError({code: 'canceled'});
  }
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let idleTimer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortTransfer);

  function handleProgress(fraction) {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
    onProgress?.(fraction);
  }

  function getFailureCode() {
    if (signal?.aborted) {
      return 'canceled';
    }
    return controller.signal.aborted ? 'timeout' : 'network_error';
  }

  let response;
  try {
    response = await startTransfer({
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch {
    throw new ApiError({code: getFailureCode()});
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortTransfer);
  }
  if (response.status >= 300) {
    throw ApiError.fromResponse(response.status, parseJson(response.body));
  }
  return response;
}

/** Posts `file` (`{uri, name, mime}`) to `path` as the multipart field `file`, and returns the response body. */
export async function uploadFile(client, {path, file, onProgress, signal}) {
  const url = client.apiUrl + path;
  const {body} = await client.sendAuthorized(headers =>
    runTransfer(
      options =>
        client.fileTransfer.uploadFile({url, headers, file, ...options}),
      {signal, onProgress},
    ),
  );
  return parseJson(body);
}

/** Saves `path` in the cache directory as `name`, and returns the local URI. */
export async function downloadFile(client, {path, name, signal}) {
  const url = client.apiUrl + path;
  const {uri} = await client.sendAuthorized(headers =>
    runTransfer(
      options =>
        client.fileTransfer.downloadFile({url, headers, name, ...options}),
      {signal},
    ),
  );
  return uri;
}
