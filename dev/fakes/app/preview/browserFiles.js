import {postFormData} from '../../../../src/platform/postFormData';

function describeFile(file) {
  return {
    uri: URL.createObjectURL(file),
    name: file.name,
    mime: file.type || 'application/octet-stream',
    size: file.size,
  };
}

/** Opens the browser's file dialog. A `limit` of 0 is unlimited. */
export function pickFiles({accept, limit}) {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', accept, multiple: limit !== 1});
    input.addEventListener('cancel', () => resolve([]));
    input.addEventListener('change', () =>
      resolve([...input.files].slice(0, limit || undefined).map(describeFile)),
    );
    input.click();
  });
}

export async function saveFile({uri, name}) {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();
}

export const fileTransfer = {
  async uploadFile({file, ...options}) {
    const blob = await (await fetch(file.uri)).blob();
    const formData = new FormData();
    // React Native percent-encodes the file name.
    formData.append('file', blob, encodeURIComponent(file.name));
    return postFormData(formData, options);
  },

  async downloadFile({url, headers, signal}) {
    const response = await fetch(url, {headers, signal});
    if (!response.ok) {
      return {status: response.status, body: await response.text()};
    }
    const uri = URL.createObjectURL(await response.blob());
    return {status: response.status, uri};
  },

  async clearDownloads() {},
};
