import {MAX_IMAGE_BYTES} from '@firmpost/common/limits/writing';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../context/PlatformContext';
import {showPickerError} from '../utils/pickerErrors';
import {showErrorToast} from '../utils/toast';

/** Returns a function that picks one image, passes it to the `upload` mutation and calls `onUploaded`. */
export function useImageUpload(upload, onUploaded) {
  const {t} = useTranslation();
  const {imagePicker} = usePlatform();

  function uploadImage([file]) {
    if (file?.size > MAX_IMAGE_BYTES) {
      showErrorToast({message: t('errors.image_too_large')});
    } else if (file) {
      upload.mutateAsync(file).then(onUploaded, showErrorToast);
    }
  }

  return () =>
    imagePicker
      .pickImages({limit: 1})
      .then(uploadImage, error => showPickerError(error, t));
}
