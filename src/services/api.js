import axios from 'axios';
import {ApiError, isConnectionError} from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

function convertAxiosError(error) {
  if (error.response) {
    return ApiError.fromResponse(error.response.status, error.response.data);
  }
  if (axios.isCancel(error)) {
    return new ApiError({code: 'canceled'});
  }
  const isTimeout = error.code === axios.AxiosError.ETIMEDOUT;
  return new ApiError({code: isTimeout ? 'timeout' : 'network_error'});
}

/**
 * Creates the API client. Its `get`, `post`, `put`, `patch` and `delete` have
 * axios's signatures and results, and reject with an `ApiError`.
 * While `hasNetwork()` is false, requests fail at once.
 * `onSessionExpired` is called when the server rejects the refresh token.
 */
export function createApiClient({
  apiUrl,
  sessionStorage,
  fileTransfer,
  hasNetwork,
  onConnectionError,
  onSessionExpired,
}) {
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });

  async function sendHttpRequest(config) {
    if (!hasNetwork()) {
      throw new ApiError({code: 'offline'});
    }
    try {
      return await http.request(config);
    } catch (axiosError) {
      const error = convertAxiosError(axiosError);
      if (isConnectionError(error)) {
        onConnectionError();
      }
      throw error;
    }
  }

  let pendingRefresh = null;

  async function rotateTokens(session) {
    // A sign-out during the request must not be undone by its response.
    const isCurrent = () => sessionStorage.getSession() === session;
    try {
      const {data} = await sendHttpRequest({
        method: 'post',
        url: '/auth/refresh',
        data: {refreshToken: session.refreshToken},
      });
      if (isCurrent()) {
        await sessionStorage.saveSession(data);
      }
    } catch (error) {
      if (error.status === 401 && isCurrent()) {
        await onSessionExpired();
      }
      throw error;
    }
  }

  /** Replaces the tokens of `rejectedSession`. Concurrent callers share one request. */
  async function refreshSession(rejectedSession) {
    if (sessionStorage.getSession() === rejectedSession) {
      pendingRefresh ??= rotateTokens(rejectedSession).finally(() => {
        pendingRefresh = null;
      });
    }
    await pendingRefresh;
  }

  /** Calls `sendRequest(headers)` with the bearer token, and once more after a refresh on 401. */
  async function sendAuthorized(sendRequest) {
    const session = sessionStorage.getSession();
    if (!session) {
      throw new ApiError({status: 401, code: 'signed_out'});
    }
    try {
      return await sendRequest(createAuthHeaders(session));
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      await refreshSession(session);
      const refreshedSession = sessionStorage.getSession();
      if (refreshedSession?.userId !== session.userId) {
        throw error;
      }
      return sendRequest(createAuthHeaders(refreshedSession));
    }
  }

  function sendJsonRequest(config) {
    if (config.url.startsWith('/auth/')) {
      return sendHttpRequest(config);
    }
    return sendAuthorized(headers =>
      sendHttpRequest({...config, headers: {...config.headers, ...headers}}),
    );
  }

  // The default `data` keeps axios from labeling an empty body as a form.
  const createBodyMethod =
    method =>
    (url, data = {}, config = {}) =>
      sendJsonRequest({...config, method, url, data});

  return {
    apiUrl,
    fileTransfer,
    hasNetwork,
    reportConnectionError: onConnectionError,
    getSession: sessionStorage.getSession,
    refreshSession,
    sendAuthorized,
    get: (url, config) => sendJsonRequest({...config, method: 'get', url}),
    delete: (url, config) =>
      sendJsonRequest({...config, method: 'delete', url}),
    post: createBodyMethod('post'),
    put: createBodyMethod('put'),
    patch: createBodyMethod('patch'),
  };
}

function createAuthHeaders({accessToken}) {
  return {Authorization: `Bearer ${accessToken}`};
}
