import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Header from '../../components/ui/Header';
import QueryContent from '../../components/ui/QueryContent';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import {useDomains} from '../../hooks/useDomains';
import DomainItem from './DomainItem';

export default function DomainsScreen() {
  const {t} = useTranslation();
  const domainsQuery = useDomains();

  return (
    <Screen layout="cards" header={<Header title={t('domains.title')} />}>
      <QueryContent query={domainsQuery} errorTitle={t('domains.loadError')}>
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
  if (domains.length === 0) {
    return null;
  }
  return (
    <RowGroup title={title} hasIcons={false}>
      {domains.map(domain => (
        <DomainItem key={domain.id} domain={domain} />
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
