import {
  MAX_ATTACHMENT_COUNT,
  MAX_ATTACHMENT_TOTAL_BYTES,
} from '@firmpost/common/limits/mail';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useSync} from '../../context/SyncContext';
import {formatFileSize} from '../../utils/files';
import {showPickerError} from '../../utils/pickerErrors';
import {showErrorToast} from '../../utils/toast';

const sumSizes = files => files.reduce((total, {size}) => total + size, 0);

/** Picks files, checks them against the limits, adds them to `form` and starts their uploads. */
export function useAttachmentPicker(form) {
  const {t} = useTranslation();
  const {documentPicker, imagePicker} = usePlatform();
  const {uploader} = useSync();

  function findLimitError(file, attachedFiles) {
    if (attachedFiles.length >= MAX_ATTACHMENT_COUNT) {
      return t('validation.tooManyAttachments');
    }
    if (sumSizes([...attachedFiles, file]) > MAX_ATTACHMENT_TOTAL_BYTES) {
      return t('compose.attachments.tooLarge', {
        name: file.name,
        limit: formatFileSize(MAX_ATTACHMENT_TOTAL_BYTES, t),
      });
    }
    return null;
  }

  async function attachFiles(pickedFiles) {
    const newFiles = [];
    for (const file of pickedFiles) {
      const message = findLimitError(file, [
        ...form.values.attachments,
        ...newFiles,
      ]);
      if (message) {
        showErrorToast({message});
      } else {
        newFiles.push(await uploader.importFile(file));
      }
    }
    form.setValues(values => ({
      ...values,
      attachments: [...values.attachments, ...newFiles],
    }));
  }

  const reportPickerError = error => showPickerError(error, t);

  return {
    attachDocuments: () =>
      documentPicker.pickDocuments().then(attachFiles).catch(reportPickerError),
    attachImages: () =>
      imagePicker
        .pickImages({limit: 0})
        .then(attachFiles)
        .catch(reportPickerError),
  };
}
