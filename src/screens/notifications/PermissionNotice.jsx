import {Linking} from 'react-native';
import {useTranslation} from 'react-i18next';
import Notice from '../../components/ui/Notice';
import {usePushPermission, useRequestPushPermission} from '../../hooks/usePush';

export default function PermissionNotice() {
  const {t} = useTranslation();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  const actions = {
    undetermined: {
      label: t('notifications.permission.turnOn'),
      onPress: requestPermission,
    },
    denied: {
      label: t('common.systemSettings'),
      onPress: () => Linking.openSettings(),
    },
  };

  if (!actions[permission]) {
    return null;
  }
  return (
    <Notice
      isInset
      icon="bell-off-outline"
      message={t(`notifications.permission.${permission}`)}
      action={actions[permission]}
    />
  );
}
