import {useTranslation} from 'react-i18next';
import Card from '../../components/ui/Card';
import ProgressBar from '../../components/ui/ProgressBar';
import Text from '../../components/ui/Text';

/** `calendarImport` is undefined until the upload is complete. */
export default function ImportProgress({calendarImport, uploadProgress}) {
  const {t} = useTranslation();
  const label = t(
    calendarImport
      ? 'calendar.transfer.running'
      : 'calendar.transfer.uploading',
  );
  const {importedCount, unchangedCount, totalCount} = calendarImport ?? {};
  return (
    <Card gap="xs">
      <Text variant="row" weight="semibold">
        {label}
      </Text>
      <ProgressBar
        label={label}
        progress={
          calendarImport
            ? (importedCount + unchangedCount) / (totalCount || 1)
            : uploadProgress
        }
      />
    </Card>
  );
}
