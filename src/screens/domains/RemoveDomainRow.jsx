import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/ui/Row';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useRemoveDomain} from '../../hooks/useDomains';
import {showErrorToast, showToast} from '../../utils/toast';

export default function RemoveDomainRow({domain}) {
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
