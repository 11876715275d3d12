import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import DomainStatusTag from '../../components/DomainStatusTag';
import Header from '../../components/ui/Header';
import QueryContent from '../../components/ui/QueryContent';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {useDomains} from '../../hooks/useDomains';
import {summarizeDomain} from '../../utils/domainText';

export default function DomainsScreen() {
  const {t} = useTranslation();
  const domainsQuery = useDomains();

  return (
    <Screen layout="cards" header={<Header title={t('domains.title')} />}>
      <QueryContent query={domainsQuery} errorTitle={t('domains.loadFailed')}>
        {domains => (
          <>
            <DomainGroup
              title={t('domains.list.primary')}
              domains={domains.filter(domain => domain.isPrimary)}
            />
            <DomainGroup
              title={t('domains.list.others')}
              domains={domains.filter(domain => !domain.isPrimary)}
            />
            <AddDomainGroup
              hasFreeDomain={domains.some(({source}) => source === 'free')}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function DomainGroup({title, domains}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  if (domains.length === 0) {
    return null;
  }
  return (
    <RowGroup title={title} hasIcons={false}>
      {domains.map(domain => (
        <Row
          key={domain.id}
          label={domain.name}
          title={<Text weight="semibold">{domain.name}</Text>}
          subtitle={summarizeDomain(t, domain)}
          trailing={<DomainStatusTag status={domain.status} />}
          onPress={() =>
            navigation.navigate('DomainRecords', {domainId: domain.id})
          }
        />
      ))}
    </RowGroup>
  );
}

function AddDomainGroup({hasFreeDomain}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <RowGroup title={t('domains.list.add')}>
      <Row
        icon="web-plus"
        title={t('domains.list.connect')}
        subtitle={t('domains.list.connectHint')}
        onPress={() => navigation.navigate('ConnectDomain')}
      />
      {!hasFreeDomain && (
        <Row
          icon="gift-outline"
          title={t('domains.list.free')}
          subtitle={t('domains.list.freeHint')}
          onPress={() => navigation.navigate('FreeDomain')}
        />
      )}
    </RowGroup>
  );
}
