import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../hooks/useDisclosure';
import {showToast} from '../utils/toast';
import ConfirmDialog from './ConfirmDialog';
import HeaderButton from './ui/HeaderButton';

/** A header button that asks, runs `onDelete`, then calls `onDeleted`. `textKey` has its four texts. */
export default function DeleteButton({textKey, onDelete, onDeleted}) {
  const {t} = useTranslation();
  const dialog = useDisclosure();

  function handleDeleted() {
    showToast(t(`${textKey}.done`));
    onDeleted();
  }

  return (
    <>
      <HeaderButton
        icon="trash-can-outline"
        label={t(`${textKey}.action`)}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...dialog.modalProps}
        isDestructive
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        confirmLabel={t('common.delete')}
        action={onDelete}
        onDone={handleDeleted}
      />
    </>
  );
}
