import {Buffer} from 'node:buffer';

/** Returns a picker result whose `uri` is a data URI holding `content`. */
export function createFakeFile({name, mime = 'text/plain', content = name}) {
  const bytes = Buffer.from(content);
  const uri = `data:${mime};base64,${bytes.toString('base64')}`;
  return {uri, name, mime, size: bytes.length};
}

/** Returns the bytes of a `uri` from `createFakeFile` or `downloadFile`. */
export function readFakeFile(uri) {
  return Buffer.from(uri.split(',')[1], 'base64');
}

export async function uploadFile({url, headers, file, onProgress, signal}) {
  const blob = new Blob([readFakeFile(file.uri)], {type: file.mime});
  const body = new FormData();
  // React Native percent-encodes the file name.
  body.append('file', blob, encodeURIComponent(file.name));
  const response = await fetch(url, {method: 'POST', headers, body, signal});
  onProgress(1);
  return {status: response.status, body: await response.text()};
}

export async function downloadFile({url, headers, name, signal}) {
  const response = await fetch(url, {headers, signal});
  if (!response.ok) {
    return {status: response.status, body: await response.text()};
  }
  const {uri} = createFakeFile({name, content: await response.arrayBuffer()});
  return {status: response.status, uri};
}
