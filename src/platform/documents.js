import * as FileSystem from '@dr.pogodin/react-native-fs';
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {viewDocument} from '@react-native-documents/viewer';
import {convertUriToPath, sanitizeFileName} from './filePaths';

/** A picked URI is temporary: Android revokes its `content://` grant and iOS deletes the file. */
async function copyToCache(document) {
  const name = document.name ?? 'file';
  const [copy] = await keepLocalCopy({
    files: [{uri: document.uri, fileName: sanitizeFileName(name)}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`Cannot copy ${document.uri}: ${copy.copyError}`);
  }
  // An Android document provider may report no size.
  const {size} = await FileSystem.stat(convertUriToPath(copy.localUri));
  return {
    uri: copy.localUri,
    name,
    mime: document.type ?? 'application/octet-stream',
    size,
  };
}

export const documentPicker = {
  /** Returns `[{uri, name, mime, size}]`, or `[]` when the user cancels. */
  async pickDocuments({allowsMultiple = true} = {}) {
    try {
      const documents = await pick({allowMultiSelection: allowsMultiple});
      return await Promise.all(documents.map(copyToCache));
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return [];
      }
      throw error;
    }
  },
};

export const documentViewer = {
  /** Rejects when no installed app can open `mime`. */
  async openFile({uri, name, mime}) {
    await viewDocument({uri, mimeType: mime, headerTitle: name});
  },
};
