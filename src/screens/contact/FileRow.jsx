import {useTranslation} from 'react-i18next';
import Row from '../../components/ui/Row';
import Spinner from '../../components/ui/Spinner';
import {useAttachmentFile} from '../../hooks/useAttachments';
import {formatFileSize, getFileIcon, isBlockedFile} from '../../utils/files';

export default function FileRow({file}) {
  const {t} = useTranslation();
  const {isDownloading, openFile} = useAttachmentFile(file);
  const isClean = file.scanStatus === 'clean';
  return (
    <Row
      icon={
        isBlockedFile(file) ? 'shield-alert-outline' : getFileIcon(file.mime)
      }
      tone={isBlockedFile(file) ? 'danger' : 'info'}
      title={file.name}
      subtitle={
        isClean
          ? formatFileSize(file.size, t)
          : t(`mail.attachments.${file.scanStatus}`)
      }
      trailing={isDownloading && <Spinner />}
      onPress={isClean ? openFile : undefined}
    />
  );
}
