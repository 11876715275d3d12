import * as FileSystem from '@dr.pogodin/react-native-fs';
import {convertPathToUri, convertUriToPath} from './filePaths';

// iOS moves the app's directory on an update, so paths are built on each use and never stored.
const getDirectory = userId =>
  `${FileSystem.DocumentDirectoryPath}/outbox/${userId}`;

/** Copies of attachments, which the system does not purge as it does the pickers' files. */
export const fileStore = {
  async saveCopy(userId, fileId, sourceUri) {
    await FileSystem.mkdir(getDirectory(userId), {
      NSURLIsExcludedFromBackupKey: true,
    });
    await FileSystem.copyFile(
      convertUriToPath(sourceUri),
      `${getDirectory(userId)}/${fileId}`,
    );
  },

  /** Returns null when there is no such copy. */
  async findUri(userId, fileId) {
    const path = `${getDirectory(userId)}/${fileId}`;
    return (await FileSystem.exists(path)) ? convertPathToUri(path) : null;
  },

  /** Removes each of the user's copies for whose id `shouldRemove` returns true. */
  async removeCopies(userId, shouldRemove) {
    const directory = getDirectory(userId);
    const fileIds = (await FileSystem.exists(directory))
      ? await FileSystem.readdir(directory)
      : [];
    await Promise.allSettled(
      fileIds
        .filter(shouldRemove)
        .map(fileId => FileSystem.unlink(`${directory}/${fileId}`)),
    );
  },
};
