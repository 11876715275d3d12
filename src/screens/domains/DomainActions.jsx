import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import {usePlatform} from '../../context/PlatformContext';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useRemoveDomain} from '../../hooks/useDomains';
import {formatRecordsMessage} from '../../utils/domainText';
import {showErrorToast, showToast} from '../../utils/toast';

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

function RemoveDomainRow({domain}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialog = useDisclosure();
  const removeDomain = useRemoveDomain();
  const names = {domain: domain.name};

  function handleRemove() {
    navigation.goBack();
    removeDomain
      .mutateAsync(domain.id)
      .then(() => showToast(t('domains.remove.done', names)), showErrorToast);
  }

  return (
    <>
      <Row
        icon="trash-can-outline"
        tone="danger"
        title={t('domains.remove.action')}
        hasChevron={false}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...dialog.modalProps}
        isDestructive
        title={t('domains.remove.title', names)}
        message={t('domains.remove.message')}
        confirmLabel={t('common.remove')}
        onDone={handleRemove}
      />
    </>
  );
}
