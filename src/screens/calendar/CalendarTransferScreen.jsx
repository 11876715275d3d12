import {useState} from 'react';
import {MAX_ICS_FILE_BYTES} from '@firmpost/common/limits/calendar';
import {useTranslation} from 'react-i18next';
import FormError from '../../components/ui/FormError';
import Header from '../../components/ui/Header';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import Spinner from '../../components/ui/Spinner';
import {usePlatform} from '../../context/PlatformContext';
import {
  useCalendarImport,
  useExportCalendar,
  useStartCalendarImport,
} from '../../hooks/useCalendarTransfer';
import {useIsOnline} from '../../hooks/useIsOnline';
import {showPickerError} from '../../utils/pickerErrors';
import {showErrorToast} from '../../utils/toast';
import ImportProgress from './ImportProgress';
import ImportSummary from './ImportSummary';

export default function CalendarTransferScreen({route}) {
  const {t} = useTranslation();
  const {documentPicker} = usePlatform();
  const isOnline = useIsOnline();
  const exportCalendar = useExportCalendar();
  const startImport = useStartCalendarImport();
  const calendarImport =
    useCalendarImport(startImport.data?.id).data ?? startImport.data;
  const [uploadProgress, setUploadProgress] = useState(0);
  const isImporting =
    startImport.isPending || calendarImport?.status === 'running';

  function importFile([file]) {
    if (file?.size > MAX_ICS_FILE_BYTES) {
      showErrorToast({message: t('errors.ics_too_large')});
    } else if (file) {
      setUploadProgress(0);
      startImport.mutate({file, onProgress: setUploadProgress});
    }
  }

  function exportFile() {
    exportCalendar
      .mutateAsync({
        calendarId: route.params.calendarId,
        name: t('calendar.transfer.exportFileName'),
      })
      .catch(showErrorToast);
  }

  return (
    <Screen
      layout="cards"
      header={<Header title={t('calendar.transfer.title')} />}>
      <RowGroup>
        <Row
          icon="calendar-import-outline"
          title={t('calendar.transfer.import')}
          subtitle={t('calendar.transfer.importHint')}
          disabled={!isOnline || isImporting}
          onPress={() =>
            documentPicker
              .pickDocuments({allowsMultiple: false})
              .then(importFile, error => showPickerError(error, t))
          }
        />
        <Row
          icon="calendar-export-outline"
          title={t('calendar.transfer.export')}
          subtitle={t('calendar.transfer.exportHint')}
          trailing={exportCalendar.isPending && <Spinner />}
          disabled={!isOnline || exportCalendar.isPending}
          onPress={exportFile}
        />
      </RowGroup>
      <FormError message={startImport.error?.message} />
      {startImport.isIdle && (
        <Notice
          tone="info"
          icon="information-outline"
          message={t('calendar.transfer.intro')}
        />
      )}
      {isImporting && (
        <ImportProgress
          calendarImport={calendarImport}
          uploadProgress={uploadProgress}
        />
      )}
      {!isImporting && calendarImport && (
        <ImportSummary calendarImport={calendarImport} />
      )}
    </Screen>
  );
}
