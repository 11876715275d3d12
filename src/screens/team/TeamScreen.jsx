import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import QueryContent from '../../components/ui/QueryContent';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import Tag from '../../components/ui/Tag';
import {useProfile} from '../../hooks/useAccount';
import {useMailboxes} from '../../hooks/useTeam';

export default function TeamScreen({navigation}) {
  const {t} = useTranslation();
  const {domain} = useProfile().data;
  const mailboxesQuery = useMailboxes();
  const addButton = (
    <Button
      label={t('team.add.title')}
      icon="account-plus-outline"
      onPress={() => navigation.navigate('AddTeammate')}
    />
  );

  return (
    <Screen
      layout="cards"
      header={<Header title={t('team.title')} />}
      footer={domain.isOwned && addButton}>
      <QueryContent query={mailboxesQuery} errorTitle={t('team.loadError')}>
        {mailboxes => (
          <>
            <RowGroup
              title={t('business.mailboxCount', {count: mailboxes.length})}>
              {mailboxes.map(mailbox => (
                <TeammateRow key={mailbox.id} mailbox={mailbox} />
              ))}
            </RowGroup>
            {!domain.isOwned && (
              <EmptyState
                icon="shield-alert-outline"
                tone="warning"
                title={t('team.unverifiedDomain.title')}
                message={t('team.unverifiedDomain.message', {
                  domain: domain.name,
                })}
                action={{
                  label: t('team.unverifiedDomain.action'),
                  onPress: () => navigation.navigate('DomainRecords'),
                }}
              />
            )}
            {domain.isOwned && mailboxes.length === 1 && (
              <EmptyState
                icon="account-group-outline"
                title={t('team.empty.title')}
                message={t('team.empty.message', {domain: domain.name})}
              />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function TeammateRow({mailbox}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOwn = useProfile().data.mailbox.id === mailbox.id;
  const name = mailbox.displayName;

  return (
    <Row
      leading={<Avatar address={mailbox.address} name={name} />}
      title={isOwn ? t('team.you', {name}) : name}
      subtitle={mailbox.address}
      lineCount={1}
      trailing={<TeammateTag mailbox={mailbox} />}
      onPress={() => navigation.navigate('Teammate', {mailboxId: mailbox.id})}
    />
  );
}

function TeammateTag({mailbox}) {
  const {t} = useTranslation();

  if (mailbox.isPendingDeletion) {
    return <Tag tone="danger" label={t('team.pendingDeletion')} />;
  }
  if (mailbox.isPasswordTemporary) {
    return <Tag tone="warning" label={t('team.invited')} />;
  }
  return (
    mailbox.role === 'admin' && (
      <Tag tone="info" label={t('team.roles.admin')} />
    )
  );
}
