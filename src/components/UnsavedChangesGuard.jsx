import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../hooks/useDisclosure';
import ConfirmDialog from './ConfirmDialog';

/** While `hasChanges`, asks before any back button or gesture leaves the screen. */
export default function UnsavedChangesGuard({
  hasChanges,
  textKey = 'app.unsavedChanges',
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialog = useDisclosure();
  const blockedActionRef = useRef(null);

  usePreventRemove(hasChanges, ({data}) => {
    blockedActionRef.current = data.action;
    dialog.open();
  });

  return (
    <ConfirmDialog
      {...dialog.modalProps}
      isDestructive
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.discard`)}
      cancelLabel={t(`${textKey}.keepEditing`)}
      onDone={() => navigation.dispatch(blockedActionRef.current)}
    />
  );
}
