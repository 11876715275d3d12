import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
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
import {useMailboxes} from '../../hooks/useTeam';
import ResetPasswordRow from './ResetPasswordRow';
import RoleSection from './RoleSection';

export default function TeammateScreen({route}) {
  const {t} = useTranslation();
  const mailboxesQuery = useMailboxes();

  return (
    <Screen layout="cards" header={<Header title={t('team.teammate.title')} />}>
      <QueryContent query={mailboxesQuery} errorTitle={t('team.loadError')}>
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
      <Card gap="sm">
        <Stack align="center">
          <Avatar address={address} name={name} size={72} />
        </Stack>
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
