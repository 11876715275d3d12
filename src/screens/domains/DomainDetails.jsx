import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import EmptyState from '../../components/ui/EmptyState';
import FormError from '../../components/ui/FormError';
import SectionTitle from '../../components/ui/SectionTitle';
import Text from '../../components/ui/Text';
import {getSpacing} from '../../theme';
import {summarizeDomain} from '../../utils/domainText';
import DomainActions from './DomainActions';
import MoveMailboxesCard from './MoveMailboxesCard';
import RecordCard from './RecordCard';

export default function DomainDetails({domain, domains}) {
  const {t} = useTranslation();
  const requiredRecords = domain.records.filter(record => record.isRequired);
  const optionalRecords = domain.records.filter(record => !record.isRequired);

  if (domain.source === 'free') {
    return (
      <>
        <MoveMailboxesCard domain={domain} />
        <EmptyState
          icon="shield-check-outline"
          tone="success"
          title={t('domains.records.freeTitle')}
          message={t('domains.records.free', {domain: domain.name})}
        />
      </>
    );
  }
  return (
    <>
      <Summary>
        <Text role="heading" variant="heading">
          {summarizeDomain(t, domain)}
        </Text>
        <Text variant="detail" color="textSecondary">
          {t([
            `domains.records.instructions_${domain.status}`,
            'domains.records.instructions',
          ])}
        </Text>
      </Summary>
      <ProblemNotice domain={domain} />
      <MoveMailboxesCard domain={domain} />
      {requiredRecords.map(record => (
        <RecordCard key={record.kind} record={record} />
      ))}
      <DomainActions
        domain={domain}
        hasFreeDomain={domains.some(({source}) => source === 'free')}
      />
      <SectionTitle>{t('domains.records.optional')}</SectionTitle>
      {optionalRecords.map(record => (
        <RecordCard key={record.kind} record={record} />
      ))}
    </>
  );
}

function ProblemNotice({domain}) {
  const {t} = useTranslation();
  const problem = domain.isOwnedElsewhere ? 'ownedElsewhere' : domain.status;

  if (!['ownedElsewhere', 'failed', 'expired'].includes(problem)) {
    return null;
  }
  return <FormError message={t(`domains.records.notices.${problem}`)} />;
}

const Summary = styled.View`
  padding: ${getSpacing('xs')} ${getSpacing('xs')} 0;
`;
