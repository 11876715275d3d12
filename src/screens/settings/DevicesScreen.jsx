import {useTranslation} from 'react-i18next';
import ConfirmDialog from '../../components/ConfirmDialog';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import QueryContent from '../../components/ui/QueryContent';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import Spinner from '../../components/ui/Spinner';
import TextButton from '../../components/ui/TextButton';
import {useRevokeSession, useSessions} from '../../hooks/useAccount';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useDisclosure} from '../../hooks/useDisclosure';
import {showErrorToast, showToast} from '../../utils/toast';

export default function DevicesScreen() {
  const {t} = useTranslation();
  const sessionsQuery = useSessions();

  return (
    <Screen
      layout="cards"
      header={<Header title={t('settings.devices.title')} />}>
      <QueryContent
        query={sessionsQuery}
        errorTitle={t('settings.devices.loadError')}>
        {sessions => <DeviceGroups sessions={sessions} />}
      </QueryContent>
    </Screen>
  );
}

function DeviceGroups({sessions}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useDateFormat();
  const currentSession = sessions.find(session => session.isCurrent);
  const otherSessions = sessions.filter(session => !session.isCurrent);

  return (
    <>
      <RowGroup title={t('settings.devices.current')}>
        <Row
          icon="cellphone-check"
          tone="success"
          title={currentSession.deviceName || t('settings.devices.unnamed')}
          subtitle={t('settings.devices.signedIn', {
            date: formatDayAndTime(new Date(currentSession.createdAt)),
          })}
        />
      </RowGroup>
      {otherSessions.length > 0 ? (
        <RowGroup title={t('settings.devices.others')}>
          {otherSessions.map(session => (
            <OtherDeviceRow key={session.id} session={session} />
          ))}
        </RowGroup>
      ) : (
        <EmptyState
          icon="cellphone-lock"
          title={t('settings.devices.emptyTitle')}
          message={t('settings.devices.emptyMessage')}
        />
      )}
    </>
  );
}

function OtherDeviceRow({session}) {
  const {t} = useTranslation();
  const {formatDayAndTime} = useDateFormat();
  const revokeSession = useRevokeSession();
  const dialog = useDisclosure();
  const name = session.deviceName || t('settings.devices.unnamed');

  // Revoking unmounts this row, so it starts once the dialog has closed.
  function handleRevoke() {
    revokeSession
      .mutateAsync(session.id)
      .then(
        () => showToast(t('settings.devices.revoked', {name})),
        showErrorToast,
      );
  }

  return (
    <>
      <Row
        icon="cellphone"
        title={name}
        subtitle={t('settings.devices.lastActive', {
          date: formatDayAndTime(new Date(session.lastActiveAt)),
        })}
        trailing={
          revokeSession.isPending ? (
            <Spinner />
          ) : (
            <TextButton
              label={t('auth.signOut.action')}
              aria-label={t('settings.devices.revoke', {name})}
              color="danger"
              onPress={dialog.open}
            />
          )
        }
      />
      <ConfirmDialog
        {...dialog.modalProps}
        isDestructive
        title={t('settings.devices.revokeTitle', {name})}
        message={t('settings.devices.revokeMessage')}
        confirmLabel={t('auth.signOut.action')}
        onDone={handleRevoke}
      />
    </>
  );
}
