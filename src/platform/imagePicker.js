import {launchImageLibrary} from 'react-native-image-picker';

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
    return assets.map(asset => ({
      uri: asset.uri,
      name: asset.fileName,
      // iOS reports the unregistered type image/jpg.
      mime: asset.type === 'image/jpg' ? 'image/jpeg' : asset.type,
      size: asset.fileSize,
    }));
  },
};
