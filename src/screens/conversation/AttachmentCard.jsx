import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import FileCard from '../../components/mail/FileCard';
import IconButton from '../../components/ui/IconButton';
import IconTile from '../../components/ui/IconTile';
import Spinner from '../../components/ui/Spinner';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {useAttachmentFile} from '../../hooks/useAttachments';
import {getColor, getRadius, getSize, getSpacing} from '../../theme';
import {formatFileSize} from '../../utils/files';

export default function AttachmentCard({attachment}) {
  const {t} = useTranslation();
  switch (attachment.scanStatus) {
    case 'clean':
      return <CleanAttachment attachment={attachment} />;
    case 'pending':
      return (
        <FileCard
          file={attachment}
          status={t('mail.attachments.pending')}
          actions={<ActionSpinner />}
        />
      );
    default:
      return <QuarantineNotice attachment={attachment} />;
  }
}

function CleanAttachment({attachment}) {
  const {t} = useTranslation();
  const {isDownloading, openFile, shareFile} = useAttachmentFile(attachment);
  const {name} = attachment;
  const shareButton = (
    <IconButton
      icon="export-variant"
      label={t('mail.attachments.share', {name})}
      onPress={shareFile}
    />
  );
  return (
    <FileCard
      file={attachment}
      status={formatFileSize(attachment.size, t)}
      label={t('mail.attachments.open', {name})}
      onPress={openFile}
      actions={isDownloading ? <ActionSpinner /> : shareButton}
    />
  );
}

function QuarantineNotice({attachment}) {
  const {t} = useTranslation();
  return (
    <Warning horizontal gap="md">
      <IconTile
        icon="shield-alert-outline"
        tone="danger"
        background="surface"
      />
      <Stack fill>
        <Text variant="detail" weight="semibold" color="danger">
          {t('mail.attachments.blocked', {name: attachment.name})}
        </Text>
        <Text variant="caption" color="danger">
          {t(`mail.attachments.${attachment.scanStatus}`)}
        </Text>
      </Stack>
    </Warning>
  );
}

const ActionSpinner = styled(Spinner)`
  width: ${getSize('touchTarget')};
`;

const Warning = styled(Stack)`
  padding: ${getSpacing('sm')};
  border-radius: ${getRadius('control')};
  background-color: ${getColor('dangerBackground')};
`;
