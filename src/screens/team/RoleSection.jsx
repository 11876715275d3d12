import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import Stack from '../../components/ui/Stack';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useChangeRole} from '../../hooks/useTeam';
import {showErrorToast, showToast} from '../../utils/toast';
import RolePicker from './RolePicker';

export default function RoleSection({mailbox, isOwn}) {
  const {t} = useTranslation();
  const changeRole = useChangeRole();
  const selfDemotionDialog = useDisclosure();

  function saveRole(role) {
    const message = t(`team.roleChanged.${role}`, {name: mailbox.displayName});
    changeRole
      .mutateAsync({mailboxId: mailbox.id, role})
      .then(() => showToast(message), showErrorToast);
  }

  return (
    <Stack>
      <RolePicker
        value={changeRole.isPending ? changeRole.variables.role : mailbox.role}
        onChange={isOwn ? selfDemotionDialog.open : saveRole}
      />
      <ConfirmDialog
        {...selfDemotionDialog.modalProps}
        title={t('team.selfDemotion.title')}
        message={t('team.selfDemotion.message')}
        confirmLabel={t('team.selfDemotion.confirm')}
        onDone={() => saveRole('member')}
      />
    </Stack>
  );
}
