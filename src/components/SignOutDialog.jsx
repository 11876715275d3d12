import {useTranslation} from 'react-i18next';
import {useSignOut} from '../hooks/useAuth';
import ConfirmDialog from './ConfirmDialog';

export default function SignOutDialog(modalProps) {
  const {t} = useTranslation();
  const signOut = useSignOut();

  return (
    <ConfirmDialog
      {...modalProps}
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.action')}
      onDone={signOut}
    />
  );
}
