import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import FormError from '../../components/ui/FormError';
import Header from '../../components/ui/Header';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import TextButton from '../../components/ui/TextButton';
import {usePlatform} from '../../context/PlatformContext';
import {useDownloadDataExport} from '../../hooks/usePortability';
import {showErrorToast} from '../../utils/toast';
import TransferCard from './TransferCard';

const CONTENT_ICONS = {
  mail: 'email-outline',
  calendar: 'calendar-outline',
  records: 'file-document-multiple-outline',
};

export default function ExportDataScreen() {
  const {t} = useTranslation();
  const {share} = usePlatform();
  const download = useDownloadDataExport();
  const name = t('settings.dataExport.fileName');

  function shareArchive(file) {
    share
      .shareFile(file)
      .catch(() =>
        showErrorToast({message: t('mail.attachments.cannotShare')}),
      );
  }

  const footer = download.isSuccess ? (
    <Button
      icon="share-variant-outline"
      label={t('settings.dataExport.share')}
      onPress={() => shareArchive(download.data)}
    />
  ) : (
    <>
      <FormError message={download.errorMessage} />
      <Button
        needsConnection
        icon="download-outline"
        label={t('settings.dataExport.download')}
        isLoading={download.isPending}
        onPress={() => download.mutate({name}, {onSuccess: shareArchive})}
      />
    </>
  );

  return (
    <Screen
      header={<Header title={t('settings.dataExport.title')} />}
      footer={footer}>
      <TransferCard
        icon={download.isSuccess ? 'check' : 'folder-zip-outline'}
        tone={download.isSuccess ? 'success' : 'info'}
        title={name}
        status={t(
          `settings.dataExport.statuses.${download.isError ? 'idle' : download.status}`,
        )}
        trailing={
          download.isPending && (
            <TextButton label={t('common.cancel')} onPress={download.cancel} />
          )
        }
      />
      <RowGroup title={t('settings.dataExport.contents')}>
        {Object.entries(CONTENT_ICONS).map(([key, icon]) => (
          <Row
            key={key}
            icon={icon}
            title={t(`settings.dataExport.${key}`)}
            subtitle={t(`settings.dataExport.${key}Hint`)}
            lineCount={4}
          />
        ))}
      </RowGroup>
      <Notice
        icon="shield-bug-outline"
        message={t('settings.dataExport.blocked')}
      />
    </Screen>
  );
}
