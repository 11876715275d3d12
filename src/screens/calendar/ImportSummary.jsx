import {useTranslation} from 'react-i18next';
import FormError from '../../components/ui/FormError';
import Notice from '../../components/ui/Notice';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import {useEventFormat} from '../../hooks/useEventFormat';

export default function ImportSummary({calendarImport}) {
  const {t} = useTranslation();
  const {formatTitle} = useEventFormat();
  const {status, importedCount, unchangedCount, problemCount, problems} =
    calendarImport;
  if (status === 'failed') {
    return <FormError message={t('calendar.transfer.failed')} />;
  }
  return (
    <>
      <Notice
        tone={importedCount > 0 ? 'success' : 'neutral'}
        icon="calendar-check-outline"
        title={t('calendar.transfer.imported', {count: importedCount})}
        message={
          unchangedCount > 0 &&
          t('calendar.transfer.unchanged', {count: unchangedCount})
        }
      />
      {problemCount > 0 && (
        <RowGroup
          title={t('calendar.transfer.problems', {count: problemCount})}>
          {problems.map((problem, index) => (
            <Row
              key={index}
              icon="calendar-alert-outline"
              tone="warning"
              title={formatTitle(problem)}
              subtitle={t(`calendar.transfer.reasons.${problem.reason}`)}
            />
          ))}
          {problemCount > problems.length && (
            <Row
              title={t('calendar.transfer.moreProblems', {
                count: problemCount - problems.length,
              })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
