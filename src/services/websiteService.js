import {uploadFile} from './fileTransferService';

export async function fetchWebsite(client) {
  const {data} = await client.get('/website');
  return data;
}

export async function saveWebsite(client, content) {
  const {data} = await client.put('/website', content);
  return data;
}

export async function publishWebsite(client, content) {
  await saveWebsite(client, content);
  const {data} = await client.post('/website/publish');
  return data;
}

export async function unpublishWebsite(client) {
  const {data} = await client.post('/website/unpublish');
  return data;
}

export function uploadLogo(client, file) {
  return uploadFile(client, {path: '/website/logo', file});
}
