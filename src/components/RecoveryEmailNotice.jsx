import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useProfile} from '../hooks/useAccount';
import Notice from './ui/Notice';

/** Asks for an outside recovery address while the user has none. */
export default function RecoveryEmailNotice() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user} = useProfile().data;

  if (!user.needsRecoveryEmail) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="lifebuoy"
      message={
        user.recoveryEmail
          ? t('settings.recoveryEmail.hosted')
          : t('settings.recoveryEmail.missing')
      }
      action={{
        label: t('common.add'),
        onPress: () => navigation.navigate('RecoveryEmail'),
      }}
    />
  );
}
