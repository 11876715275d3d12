/** Posts `formData` and returns `{status, body}`. Rejects on a network failure or when `signal` aborts. */
export function postFormData(formData, {url, headers, onProgress, signal}) {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = ({loaded, total}) =>
      onProgress(total > 0 ? loaded / total : 0);
    request.onload = () =>
      resolve({status: request.status, body: request.responseText});
    request.onerror = () => reject(new Error(`Upload to ${url} failed`));
    request.ontimeout = request.onerror;
    request.onabort = () => reject(new Error(`Upload to ${url} was aborted`));
    signal.addEventListener('abort', () => request.abort());
    request.send(formData);
  });
}
