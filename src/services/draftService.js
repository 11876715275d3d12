import {uploadFile} from './fileTransferService';

export async function fetchDraft(client, messageId) {
  const {data} = await client.get(`/messages/${messageId}/draft`);
  return data;
}

export async function saveDraft(client, draftId, body) {
  const {data} = await client.put(`/drafts/${draftId}`, body);
  return data;
}

export async function deleteDraft(client, draftId) {
  await client.delete(`/drafts/${draftId}`);
}

export async function sendMessage(client, body, idempotencyKey) {
  const {data} = await client.post('/messages/send', body, {
    headers: {'Idempotency-Key': idempotencyKey},
  });
  return data;
}

/** With `idempotencyKey`, the server also rejects a send with that key that arrives later. */
export async function undoSend(client, messageId, idempotencyKey) {
  const {data} = await client.post(`/messages/${messageId}/undo`, {
    idempotencyKey,
  });
  return data;
}

export function uploadAttachment(client, file, {onProgress, signal}) {
  return uploadFile(client, {path: '/attachments', file, onProgress, signal});
}

export async function fetchContacts(client, q) {
  const {data} = await client.get('/contacts', {params: {q}});
  return data.items;
}
