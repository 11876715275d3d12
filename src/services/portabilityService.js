import {downloadFile, uploadFile} from './fileTransferService';

export async function fetchMailImports(client) {
  const {data} = await client.get('/imports/mail');
  return data.items;
}

export async function startImapImport(
  client,
  {host, port, username, password},
) {
  await client.post('/imports/imap', {host, port, username, password});
}

export async function startMboxImport(client, {file, onProgress, signal}) {
  await uploadFile(client, {path: '/imports/mbox', file, onProgress, signal});
}

export async function cancelMailImport(client, importId) {
  await client.post(`/imports/mail/${importId}/cancel`);
}

/** Returns the archive as a local file, `{uri, name, mime}`. */
export async function downloadDataExport(client, {name, signal}) {
  const uri = await downloadFile(client, {path: '/me/export', name, signal});
  return {uri, name, mime: 'application/zip'};
}
