import {Linking} from 'react-native';
import {showErrorToast} from './toast';

/** Explains why the image or document picker returned nothing. */
export function showPickerError(error, t) {
  if (error.code === 'permission_denied') {
    const action = {
      label: t('common.systemSettings'),
      onPress: () => Linking.openSettings(),
    };
    showErrorToast({message: t('common.photosDenied')}, {action});
  } else {
    showErrorToast({message: t('common.fileUnreadable')});
  }
}
