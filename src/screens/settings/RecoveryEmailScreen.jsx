import {useTranslation} from 'react-i18next';
import RecoveryEmailForm from '../../components/RecoveryEmailForm';
import {useProfile} from '../../hooks/useAccount';

export default function RecoveryEmailScreen({navigation}) {
  const {t} = useTranslation();
  const email = useProfile().data.user.recoveryEmail;

  return (
    <RecoveryEmailForm
      title={t('settings.recoveryEmail.title')}
      intro={
        email
          ? t('settings.recoveryEmail.intro', {email})
          : t('settings.recoveryEmail.missing')
      }
      onSaved={navigation.goBack}
    />
  );
}
