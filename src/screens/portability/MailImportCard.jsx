import {MAX_INBOUND_MESSAGE_BYTES} from '@firmpost/common/limits/mail';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import Notice from '../../components/ui/Notice';
import Text from '../../components/ui/Text';
import TextButton from '../../components/ui/TextButton';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useDisclosure} from '../../hooks/useDisclosure';
import {isImportRunning, useCancelMailImport} from '../../hooks/usePortability';
import {formatFileSize} from '../../utils/files';
import TransferCard from './TransferCard';

const STATUS_ICONS = {
  running: {icon: 'email-sync-outline', tone: 'info'},
  done: {icon: 'email-check-outline', tone: 'success'},
  canceled: {icon: 'stop-circle-outline', tone: 'neutral'},
  failed: {icon: 'email-alert-outline', tone: 'danger'},
};

export default function MailImportCard({mailImport}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useDateFormat();
  const cancelImport = useCancelMailImport();
  const dialog = useDisclosure();
  const {id, sourceName, status, progress, createdAt} = mailImport;
  const isRunning = isImportRunning(mailImport);

  return (
    <>
      <TransferCard
        {...STATUS_ICONS[status]}
        title={sourceName}
        status={t(`settings.mailImport.statuses.${status}`, {
          percent: Math.floor(progress * 100),
          date: formatDayAndTime(createdAt),
        })}
        progress={isRunning ? progress : undefined}
        trailing={
          isRunning && (
            <TextButton
              label={t('settings.mailImport.stop')}
              onPress={dialog.open}
            />
          )
        }>
        <ImportResults {...mailImport} isRunning={isRunning} />
      </TransferCard>
      <ConfirmDialog
        {...dialog.modalProps}
        isDestructive
        title={t('settings.mailImport.stopTitle')}
        message={t('settings.mailImport.stopMessage')}
        confirmLabel={t('settings.mailImport.stopConfirm')}
        cancelLabel={t('settings.mailImport.keepImporting')}
        action={() => cancelImport.mutateAsync(id)}
      />
    </>
  );
}

function ImportResults({
  importedCount,
  duplicateCount,
  skippedCount,
  error,
  isRunning,
}) {
  const {t} = useTranslation();
  const sentences = [
    t('settings.mailImport.imported', {count: importedCount}),
    duplicateCount > 0 &&
      t('settings.mailImport.duplicates', {count: duplicateCount}),
    isRunning && t('settings.mailImport.background'),
  ];

  return (
    <>
      <Text variant="detail">{sentences.filter(Boolean).join(' ')}</Text>
      {skippedCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          message={t('settings.mailImport.skipped', {
            count: skippedCount,
            size: formatFileSize(MAX_INBOUND_MESSAGE_BYTES, t),
          })}
        />
      )}
      {error && isRunning && (
        <Notice
          tone="warning"
          icon="timer-sand"
          message={t('settings.mailImport.retrying')}
        />
      )}
      {error && !isRunning && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t('settings.mailImport.failure', {reason: error.message})}
        />
      )}
    </>
  );
}
