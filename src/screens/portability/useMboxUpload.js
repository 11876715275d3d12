import {MAX_MBOX_FILE_BYTES} from '@firmpost/common/limits/portability';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../../context/PlatformContext';
import {useStartMboxImport} from '../../hooks/usePortability';
import {showPickerError} from '../../utils/pickerErrors';

/** Spares the upload of a file that the server would reject. */
function findFileErrorCode({name, size}) {
  if (/\.(zip|t?gz)$/i.test(name)) {
    return 'mbox_compressed';
  }
  return size > MAX_MBOX_FILE_BYTES ? 'mbox_too_large' : undefined;
}

/** Picks an mbox file and uploads it. `fileName` is set during the upload. */
export function useMboxUpload() {
  const {t} = useTranslation();
  const {documentPicker} = usePlatform();
  const startImport = useStartMboxImport();
  const [progress, setProgress] = useState(0);
  const [fileErrorCode, setFileErrorCode] = useState();

  function uploadFile([file]) {
    const errorCode = file && findFileErrorCode(file);
    setFileErrorCode(errorCode);
    if (file && !errorCode) {
      setProgress(0);
      startImport.mutate({file, onProgress: setProgress});
    }
  }

  return {
    fileName: startImport.isPending
      ? startImport.variables.file.name
      : undefined,
    progress,
    errorMessage: fileErrorCode
      ? t(`errors.${fileErrorCode}`)
      : startImport.errorMessage,
    pickFile: () =>
      documentPicker
        .pickDocuments({allowsMultiple: false})
        .then(uploadFile, error => showPickerError(error, t)),
    cancel: startImport.cancel,
  };
}
