async function fetchJson(method, url, {body, headers} = {}) {
  const response = await fetch(url, {
    method,
    headers: {...headers, ...(body && {'Content-Type': 'application/json'})},
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${url} answered ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : undefined;
}

/** Arranges and inspects a forked dev server, through the routes in docs/api/console.md. */
function createServerClient({apiUrl, consoleUrl, smtpPort}) {
  const getConsole = path => fetchJson('GET', consoleUrl + path);
  const postConsole = (path, body = {}) =>
    fetchJson('POST', consoleUrl + path, {body});

  async function listExternalMessages(recipient) {
    const {items} = await getConsole(
      `/api/external-messages?to=${encodeURIComponent(recipient)}`,
    );
    return items;
  }

  return {
    apiUrl,
    smtpPort,
    getConsole,
    postConsole,
    listExternalMessages,
    createOwner: options => postConsole('/api/owners', options),
    createTeammate: ({accountId}, options) =>
      postConsole('/api/teammates', {accountId, ...options}),
    sendInboundMessage: message =>
      postConsole('/api/inbound-messages', message),
    setClock: now => postConsole('/api/clock/set', {now}),
    advanceClock: durationMs => postConsole('/api/clock/advance', {durationMs}),

    /** The code in the newest system mail to `recipient`. */
    async getMailedCode(recipient) {
      const messages = await listExternalMessages(recipient);
      return messages.find(message => message.code).code;
    },

    /** Calls the API as `user`, or with no session when `user` is null. */
    requestApi(user, method, path, body) {
      const headers = user && {
        Authorization: `Bearer ${user.session.accessToken}`,
      };
      return fetchJson(method, apiUrl + path, {body, headers});
    },
  };
}

module.exports = {createServerClient};
