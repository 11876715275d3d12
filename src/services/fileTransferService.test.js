import {REQUEST_TIMEOUT_MS} from './api';
import {uploadFile} from './fileTransferService';

/** Starts an upload on an adapter that the test controls through the returned `transfer`. */
function startUpload(signal) {
  const transfer = {};
  const client = {
    apiUrl: '',
    sendAuthorized: sendRequest => sendRequest({}),
    fileTransfer: {
      uploadFile: options =>
        new Promise((resolve, reject) => {
          Object.assign(transfer, {
            resolve,
            reportProgress: options.onProgress,
          });
          options.signal.addEventListener('abort', reject);
        }),
    },
  };
  return {
    transfer,
    upload: uploadFile(client, {path: '/attachments', file: {}, signal}),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('uploadFile does not time out while it makes progress', async () => {
  const {transfer, upload} = startUpload();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  transfer.reportProgress(0.5);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS - 1);
  transfer.resolve({status: 201, body: '{"size": 3}'});

  await expect(upload).resolves.toEqual({size: 3});
});

test('uploadFile times out without progress', async () => {
  const {upload} = startUpload();

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(upload).rejects.toMatchObject({code: 'timeout'});
});

test('uploadFile rejects with canceled when its signal aborts', async () => {
  const controller = new AbortController();
  const {upload} = startUpload(controller.signal);

  controller.abort();

  await expect(upload).rejects.toMatchObject({code: 'canceled'});
});
