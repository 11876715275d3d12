import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import DomainStatusTag from '../../components/DomainStatusTag';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import {useProfile} from '../../hooks/useAccount';
import {useDomains} from '../../hooks/useDomains';
import DomainDetails from './DomainDetails';
import VerifyButtons from './VerifyButtons';

/** Shows the domain `domainId`, or the one that the account's addresses use. */
export default function DomainRecordsScreen({route}) {
  const {t} = useTranslation();
  const {user, domain} = useProfile().data;

  if (user.role !== 'admin') {
    return (
      <Screen header={<Header title={domain.name} />}>
        <EmptyState
          icon="shield-account-outline"
          title={t('domains.records.adminOnlyTitle')}
          message={t('domains.records.adminOnly', {domain: domain.name})}
        />
      </Screen>
    );
  }
  return <DomainSetup domainId={route.params?.domainId ?? domain.id} />;
}

function DomainSetup({domainId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOnboarding = !useProfile().data.mailbox;
  const domainsQuery = useDomains();
  const domain = domainsQuery.data?.find(({id}) => id === domainId);

  // During onboarding, the step before this one was typing the domain.
  function handleBack() {
    if (!isOnboarding) {
      navigation.goBack();
    } else if (domain) {
      navigation.navigate('RenameDomain', {domainId, currentName: domain.name});
    }
  }

  return (
    <Screen
      layout="cards"
      header={
        <Header
          title={domain?.name ?? t('domains.title')}
          actions={domain && <DomainStatusTag status={domain.status} />}
          onBack={handleBack}
        />
      }
      footer={
        domain?.source === 'connected' && (
          <VerifyButtons domain={domain} isOnboarding={isOnboarding} />
        )
      }>
      <QueryContent query={domainsQuery} errorTitle={t('domains.loadError')}>
        {domains =>
          domain && <DomainDetails domain={domain} domains={domains} />
        }
      </QueryContent>
    </Screen>
  );
}
