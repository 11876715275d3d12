import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import DomainStatusTag from '../../components/DomainStatusTag';
import Row from '../../components/ui/Row';
import {useDomains} from '../../hooks/useDomains';
import {summarizeDomain} from '../../utils/domainText';

/** Shows a domain that needs attention ahead of the primary one. */
export default function DomainRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const domains = useDomains().data ?? [];
  const domain =
    domains.find(({status}) => status !== 'active') ??
    domains.find(({isPrimary}) => isPrimary);

  return (
    <Row
      icon="shield-check-outline"
      title={t('domains.title')}
      subtitle={domain?.isPrimary ? summarizeDomain(t, domain) : domain?.name}
      lineCount={1}
      trailing={domain && <DomainStatusTag status={domain.status} />}
      onPress={() => navigation.navigate('Domains')}
    />
  );
}
