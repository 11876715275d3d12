import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import Avatar from '../../components/ui/Avatar';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import QueryContent from '../../components/ui/QueryContent';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {useProfile} from '../../hooks/useAccount';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useChangeRole, useMailboxes} from '../../hooks/useTeam';
import {showErrorToast, showToast} from '../../utils/toast';
import ResetPasswordRow from './ResetPasswordRow';
import RolePicker from './RolePicker';

export default function TeammateScreen({route}) {
  const {t} = useTranslation();
  const mailboxesQuery = useMailboxes();

  return (
    <Screen layout="cards" header={<Header title={t('team.teammate.title')} />}>
      <QueryContent query={mailboxesQuery} errorTitle={t('team.loadFailed')}>
        {mailboxes => (
          <TeammateDetails
            mailbox={mailboxes.find(({id}) => id === route.params.mailboxId)}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

function TeammateDetails({mailbox}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOwn = useProfile().data.mailbox.id === mailbox?.id;

  if (!mailbox) {
    return (
      <EmptyState
        icon="account-off-outline"
        title={t('team.missing.title')}
        message={t('team.missing.message')}
      />
    );
  }
  const {id: mailboxId, displayName: name, address} = mailbox;
  return (
    <>
      <Card align="center" gap="sm">
        <Avatar address={address} name={name} size={72} />
        <Stack>
          <Text variant="heading" align="center">
            {name}
          </Text>
          <Text variant="detail" color="textSecondary" align="center">
            {address}
          </Text>
        </Stack>
      </Card>
      <RoleSection mailbox={mailbox} isOwn={isOwn} />
      {!isOwn && (
        <RowGroup title={t('team.teammate.access')}>
          <ResetPasswordRow mailbox={mailbox} />
          <Row
            icon="account-remove-outline"
            tone="danger"
            title={t('team.remove.action')}
            onPress={() =>
              navigation.navigate('RemoveTeammate', {mailboxId, name, address})
            }
          />
        </RowGroup>
      )}
    </>
  );
}

function RoleSection({mailbox, isOwn}) {
  const {t} = useTranslation();
  const changeRole = useChangeRole();
  const stepDownDialog = useDisclosure();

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
        onChange={isOwn ? stepDownDialog.open : saveRole}
      />
      <ConfirmDialog
        {...stepDownDialog.modalProps}
        title={t('team.stepDown.title')}
        message={t('team.stepDown.message')}
        confirmLabel={t('team.stepDown.confirm')}
        onDone={() => saveRole('member')}
      />
    </Stack>
  );
}
