import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import FileCard from '../../components/mail/FileCard';
import IconButton from '../../components/ui/IconButton';
import ProgressBar from '../../components/ui/ProgressBar';
import {useSync} from '../../context/SyncContext';
import {useIsOnline} from '../../hooks/useIsOnline';
import {selectUpload} from '../../store/uploadsSlice';
import {formatFileSize, isBlockedFile} from '../../utils/files';

/** Each of `attachments` is the server's attachment, or a local file with a `localId`. */
export default function DraftAttachments({attachments, onChange}) {
  const {uploader} = useSync();

  function removeFile(file) {
    uploader.cancelUpload(file);
    onChange(attachments.filter(attachment => attachment !== file));
  }

  return attachments.map(file => (
    <DraftAttachment
      key={file.localId ?? file.id}
      file={file}
      onRetry={() => uploader.startUpload(file)}
      onRemove={() => removeFile(file)}
    />
  ));
}

function DraftAttachment({file, onRetry, onRemove}) {
  const {t} = useTranslation();
  const upload = useSelector(state => selectUpload(state, file.localId));
  // Offline, the file waits on the device like the rest of the message.
  const {progress, error, attachment = file} = (useIsOnline() && upload) || {};
  const {name} = file;
  const {scanStatus = 'clean'} = attachment;
  const status =
    scanStatus === 'clean'
      ? formatFileSize(file.size, t)
      : t(`compose.attachments.${scanStatus}`);

  return (
    <FileCard
      file={file}
      status={error?.message ?? status}
      hasError={Boolean(error) || isBlockedFile(attachment)}
      actions={
        <>
          {error && (
            <IconButton
              icon="refresh"
              color="info"
              label={t('compose.attachments.retry', {name})}
              onPress={onRetry}
            />
          )}
          <IconButton
            icon="close"
            label={t('common.removeItem', {name})}
            onPress={onRemove}
          />
        </>
      }>
      {progress !== undefined && (
        <ProgressBar
          label={t('compose.attachments.uploading', {name})}
          progress={progress}
        />
      )}
    </FileCard>
  );
}
