import {useTranslation} from 'react-i18next';
import {useSignOut} from '../hooks/useAuth';
import {useUnsentMailCount} from '../hooks/useOutbox';
import ConfirmDialog from './ConfirmDialog';

export default function SignOutDialog(modalProps) {
  const {t} = useTranslation();
  const signOut = useSignOut();
  const count = useUnsentMailCount();

  return (
    <ConfirmDialog
      {...modalProps}
      isDestructive={count > 0}
      title={t(count > 0 ? 'offline.unsentTitle' : 'auth.signOut.title')}
      message={t(count > 0 ? 'offline.unsentMessage' : 'auth.signOut.message', {
        count,
      })}
      confirmLabel={t('auth.signOut.action')}
      onDone={signOut}
    />
  );
}
