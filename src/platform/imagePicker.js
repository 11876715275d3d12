import {launchImageLibrary} from 'react-native-image-picker';

function describeAsset({uri, fileName, type, fileSize}) {
  // iOS reports the unregistered type image/jpg.
  const mime = type === 'image/jpg' ? 'image/jpeg' : type;
  // Android keeps the name of an image that it converted.
  const name =
    mime === 'image/jpeg' ? fileName.replace(/\.hei[cf]$/i, '.jpg') : fileName;
  return {uri, name, mime, size: fileSize};
}

export const imagePicker = {
  /**
   * Returns at most `limit` (0 is unlimited) `{uri, name, mime, size}`, or `[]`
   * when the user cancels. Rejects with code `permission_denied` without photo access.
   */
  async pickImages({limit}) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      // Converts HEIC to JPEG, which every mail client can display.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      const error = new Error(
        `Image picker failed: ${errorMessage ?? errorCode}`,
      );
      error.code = errorCode === 'permission' ? 'permission_denied' : errorCode;
      throw error;
    }
    return assets.map(describeAsset);
  },
};
