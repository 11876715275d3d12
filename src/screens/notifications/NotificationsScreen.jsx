import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import DayList from '../../components/DayList';
import FilterChips from '../../components/FilterChips';
import ProfileButton from '../../components/ProfileButton';
import EmptyState from '../../components/ui/EmptyState';
import HeaderButton from '../../components/ui/HeaderButton';
import RootHeader from '../../components/ui/RootHeader';
import Screen from '../../components/ui/Screen';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../hooks/useNotifications';
import {createDraft} from '../../utils/drafts';
import {showErrorToast} from '../../utils/toast';
import NotificationRow from './NotificationRow';
import PermissionNotice from './PermissionNotice';

const FILTER_KINDS = ['receipt', 'followup', 'booking'];

const renderRow = notification => (
  <NotificationRow notification={notification} />
);

export default function NotificationsScreen({navigation}) {
  const {t} = useTranslation();
  const [kind, setKind] = useState(undefined);
  const query = useNotifications(kind);

  const filters = FILTER_KINDS.map(value => ({
    value,
    label: t(`notifications.filters.${value}`),
  }));
  const emptyAction = kind
    ? {label: t('mail.empty.showAll'), onPress: () => setKind(undefined)}
    : {
        label: t('mail.empty.write'),
        onPress: () => navigation.navigate('Compose', {draft: createDraft()}),
      };

  return (
    <Screen layout="list" header={<NotificationsHeader />}>
      <DayList
        query={query}
        dateField="createdAt"
        keyField="id"
        renderRow={renderRow}
        errorTitle={t('notifications.loadError')}
        header={
          <>
            <FilterChips filters={filters} value={kind} onChange={setKind} />
            <PermissionNotice />
          </>
        }
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            message={t(`notifications.empty.${kind ?? 'all'}`)}
            action={emptyAction}
          />
        }
      />
    </Screen>
  );
}

function NotificationsHeader() {
  const {t} = useTranslation();
  const count = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  return (
    <RootHeader
      title={t('notifications.title')}
      subtitle={
        count > 0
          ? t('common.newCount', {count})
          : t('notifications.nothingNew')
      }
      actions={
        <>
          {count > 0 && (
            <HeaderButton
              icon="check-all"
              label={t('notifications.markAllRead')}
              onPress={() => markAllRead.mutateAsync().catch(showErrorToast)}
            />
          )}
          <ProfileButton />
        </>
      }
    />
  );
}
