import * as FileSystem from '@dr.pogodin/react-native-fs';
import {isUuid} from '@firmpost/common/schemas/fields';
import {nanoid} from '@reduxjs/toolkit';
import {convertPathToUri, sanitizeFileName} from './filePaths';
import {postFormData} from './postFormData';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';
const DOWNLOAD_DIRECTORY = `${FileSystem.CachesDirectoryPath}/${DOWNLOAD_DIRECTORY_NAME}`;
const PROGRESS_INTERVAL_MS = 250;
// The document picker copies into directories named by a UUID; on Android the image picker uses this prefix.
const IMAGE_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** Each transfer resolves with the HTTP `status`, and rejects on a network failure or abort. */
export const fileTransfer = {
  /**
   * React Native's networking reads `file.uri` natively. The uploader in
   * react-native-fs is unsuitable: on Android it ignores `stopUpload` and
   * corrupts requests whose file name is not ASCII.
   */
  uploadFile({file, ...options}) {
    const formData = new FormData();
    formData.append('file', {uri: file.uri, name: file.name, type: file.mime});
    return postFormData(formData, options);
  },

  async downloadFile({url, headers, name, onProgress, signal}) {
    const directory = `${DOWNLOAD_DIRECTORY}/${nanoid()}`;
    const path = `${directory}/${sanitizeFileName(name)}`;
    await FileSystem.mkdir(directory);
    if (signal.aborted) {
      throw new Error(`Download of ${url} was aborted`);
    }

    const {statusCode, body} = await new Promise((resolve, reject) => {
      const {jobId, promise} = FileSystem.downloadFile({
        fromUrl: url,
        toFile: path,
        headers,
        cacheable: false,
        progressInterval: PROGRESS_INTERVAL_MS,
        // iOS reports progress only when `begin` is set.
        begin: () => onProgress(0),
        progress: ({bytesWritten, contentLength}) =>
          onProgress(contentLength > 0 ? bytesWritten / contentLength : 0),
      });
      promise.then(resolve, reject);
      // On iOS a stopped download that could be resumed never settles `promise`.
      signal.addEventListener('abort', () => {
        FileSystem.stopDownload(jobId);
        reject(new Error(`Download of ${url} was aborted`));
      });
    });
    return {status: statusCode, body, uri: convertPathToUri(path)};
  },

  /** Removes the downloads, and the copies that the pickers made. */
  async clearDownloads() {
    const entries = await FileSystem.readDir(FileSystem.CachesDirectoryPath);
    const isUserContent = ({name}) =>
      name === DOWNLOAD_DIRECTORY_NAME ||
      isUuid(name) ||
      name.startsWith(IMAGE_COPY_PREFIX);
    await Promise.allSettled(
      entries.filter(isUserContent).map(({path}) => FileSystem.unlink(path)),
    );
  },
};
