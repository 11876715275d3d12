import {uploadFile} from './fileTransferService';

export async function fetchSignatures(client) {
  const {data} = await client.get('/signatures');
  return data.items;
}

/** Creates the signature, or replaces it when it has an `id`. */
export async function saveSignature(client, {id, ...fields}) {
  const {data} = await (id
    ? client.put(`/signatures/${id}`, fields)
    : client.post('/signatures', fields));
  return data;
}

export async function deleteSignature(client, signatureId) {
  await client.delete(`/signatures/${signatureId}`);
}

export function uploadSignaturePhoto(client, file) {
  return uploadFile(client, {path: '/signatures/photos', file});
}
