export async function fetchFolders(client) {
  const {data} = await client.get('/folders');
  return data.items;
}

/** `view` is `{folder, filter, q}`. */
export async function fetchConversations(client, view, cursor) {
  const {data} = await client.get('/messages', {params: {...view, cursor}});
  return data;
}

export async function fetchThread(client, threadId, folder) {
  const {data} = await client.get(`/threads/${threadId}`, {params: {folder}});
  return data;
}

export async function fetchMessage(client, messageId, {remoteImages}) {
  const {data} = await client.get(`/messages/${messageId}`, {
    params: {remoteImages},
  });
  return data;
}

export async function updateThreads(client, body) {
  await client.patch('/threads', body);
}

export async function moveThreads(client, body) {
  const {data} = await client.post('/threads/move', body);
  return data.moved;
}

export async function undoMove(client, moved) {
  await client.post('/threads/undo-move', {moved});
}

export async function markNotSpam(client, threadIds) {
  await client.post('/threads/not-spam', {threadIds});
}

export async function deleteThreads(client, threadIds) {
  await client.post('/threads/delete', {threadIds});
}

export async function emptyTrash(client) {
  await client.delete('/folders/trash/messages');
}
