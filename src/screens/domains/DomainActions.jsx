import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import {usePlatform} from '../../context/PlatformContext';
import {formatRecordsMessage} from '../../utils/domainText';
import {showErrorToast} from '../../utils/toast';
import RemoveDomainRow from './RemoveDomainRow';

export default function DomainActions({domain, hasFreeDomain}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {share} = usePlatform();

  function handleShare() {
    share
      .shareText({
        title: t('domains.records.shareTitle', {domain: domain.name}),
        message: formatRecordsMessage(t, domain),
      })
      .catch(showErrorToast);
  }

  function handleRename() {
    navigation.navigate('RenameDomain', {
      domainId: domain.id,
      currentName: domain.name,
    });
  }

  return (
    <RowGroup>
      <Row
        icon="share-variant-outline"
        title={t('domains.records.share')}
        subtitle={t('domains.records.shareHint')}
        onPress={handleShare}
      />
      {!domain.isOwned && (
        <Row
          icon="pencil-outline"
          title={t('domains.connect.renameTitle')}
          onPress={handleRename}
        />
      )}
      {domain.isPrimary && !domain.isOwned && !hasFreeDomain && (
        <Row
          icon="gift-outline"
          title={t('domains.list.free')}
          subtitle={t('domains.list.freeHint')}
          onPress={() => navigation.navigate('FreeDomain')}
        />
      )}
      {!domain.isPrimary && !domain.isOwned && (
        <RemoveDomainRow domain={domain} />
      )}
    </RowGroup>
  );
}
