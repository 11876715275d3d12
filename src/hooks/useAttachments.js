import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useApiClient} from '../context/ApiClientContext';
import {usePlatform} from '../context/PlatformContext';
import {downloadFile} from '../services/fileTransferService';
import {showErrorToast} from '../utils/toast';

/** Opens or shares `attachment` on the device, downloading it the first time. */
export function useAttachmentFile({url, name, mime}) {
  const {t} = useTranslation();
  const client = useApiClient();
  const {documentViewer, share} = usePlatform();
  const download = useMutation({
    mutationFn: () => downloadFile(client, {path: url, name}),
    onError: error => showErrorToast(error),
  });

  function runWithFile(handleFile, failureMessage) {
    const handleUri = uri =>
      handleFile({uri, name, mime}).catch(() =>
        showErrorToast({message: failureMessage}),
      );
    if (download.data) {
      handleUri(download.data);
    } else if (!download.isPending) {
      download.mutate(undefined, {onSuccess: handleUri});
    }
  }

  return {
    isDownloading: download.isPending,
    openFile: () =>
      runWithFile(documentViewer.openFile, t('mail.attachments.cannotOpen')),
    shareFile: () =>
      runWithFile(share.shareFile, t('mail.attachments.cannotShare')),
  };
}
