import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import Row from '../../components/ui/Row';
import Sheet from '../../components/ui/Sheet';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useResetTeammatePassword} from '../../hooks/useTeam';
import {showToast} from '../../utils/toast';
import TemporaryPassword from './TemporaryPassword';

export default function ResetPasswordRow({mailbox}) {
  const {t} = useTranslation();
  const resetPassword = useResetTeammatePassword();
  const dialog = useDisclosure();
  const passwordSheet = useDisclosure();
  const name = mailbox.displayName;

  function showResult(temporaryPassword) {
    if (temporaryPassword) {
      passwordSheet.open();
    } else {
      showToast(t('team.reset.sent', {name}));
    }
  }

  return (
    <>
      <Row
        icon="lock-reset"
        title={t('team.reset.action')}
        subtitle={t('team.reset.hint')}
        onPress={dialog.open}
      />
      <ConfirmDialog
        {...dialog.modalProps}
        title={t('team.reset.title', {name})}
        message={
          mailbox.hasExternalRecoveryEmail
            ? t('team.reset.byEmail')
            : t('team.reset.byPassword')
        }
        confirmLabel={t('team.reset.confirm')}
        action={() => resetPassword.mutateAsync(mailbox.id)}
        onDone={showResult}
      />
      <Sheet
        {...passwordSheet.modalProps}
        title={name}
        onHidden={resetPassword.reset}>
        <TemporaryPassword
          address={mailbox.address}
          password={resetPassword.data}
        />
      </Sheet>
    </>
  );
}
