import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/ui/EmptyState';
import FormError from '../../components/ui/FormError';
import Header from '../../components/ui/Header';
import QueryContent from '../../components/ui/QueryContent';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import SectionTitle from '../../components/ui/SectionTitle';
import TextButton from '../../components/ui/TextButton';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import {useIsOnline} from '../../hooks/useIsOnline';
import {isImportRunning, useMailImports} from '../../hooks/usePortability';
import MailImportCard from './MailImportCard';
import TransferCard from './TransferCard';
import {useMboxUpload} from './useMboxUpload';

export default function ImportMailScreen() {
  const {t} = useTranslation();
  const importsQuery = useMailImports();

  return (
    <Screen
      layout="cards"
      header={<Header title={t('settings.mailImport.title')} />}>
      <QueryContent
        query={importsQuery}
        errorTitle={t('settings.mailImport.loadError')}>
        {mailImports => <ImportContent mailImports={mailImports} />}
      </QueryContent>
    </Screen>
  );
}

function ImportContent({mailImports}) {
  const {t} = useTranslation();
  return (
    <>
      {mailImports.length === 0 && (
        <EmptyState
          icon="email-arrow-left-outline"
          title={t('settings.mailImport.emptyTitle')}
          message={t('settings.mailImport.emptyMessage')}
        />
      )}
      {!mailImports.some(isImportRunning) && <ImportSources />}
      {mailImports.length > 0 && (
        <SectionTitle>{t('settings.mailImport.history')}</SectionTitle>
      )}
      {mailImports.map(mailImport => (
        <MailImportCard key={mailImport.id} mailImport={mailImport} />
      ))}
    </>
  );
}

function ImportSources() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const upload = useMboxUpload();

  return (
    <>
      {upload.fileName ? (
        <TransferCard
          icon="cloud-upload-outline"
          tone="info"
          title={upload.fileName}
          status={t('settings.mailImport.uploading')}
          progress={upload.progress}
          trailing={
            <TextButton label={t('common.cancel')} onPress={upload.cancel} />
          }
        />
      ) : (
        <RowGroup>
          <Row
            icon="email-sync-outline"
            title={t('settings.mailImport.fromAccount')}
            subtitle={t('settings.mailImport.fromAccountHint')}
            disabled={!isOnline}
            onPress={() => navigation.navigate('ImapImport')}
          />
          <Row
            icon="file-upload-outline"
            title={t('settings.mailImport.fromFile')}
            subtitle={t('settings.mailImport.fromFileHint')}
            disabled={!isOnline}
            onPress={upload.pickFile}
          />
        </RowGroup>
      )}
      <FormError message={upload.errorMessage} />
      <UnsavedChangesGuard
        textKey="settings.mailImport.leaveUpload"
        hasChanges={Boolean(upload.fileName)}
      />
    </>
  );
}
