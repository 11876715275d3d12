import {useTranslation} from 'react-i18next';
import {useDisableTotp} from '../../hooks/useTotp';
import {showToast} from '../../utils/toast';
import PasswordStep from './PasswordStep';

export default function DisableTotpScreen({navigation}) {
  const {t} = useTranslation();
  const disableTotp = useDisableTotp();

  async function handleSubmit(values) {
    await disableTotp.mutateAsync(values);
    showToast(t('settings.totp.disable.done'));
    navigation.goBack();
  }

  return (
    <PasswordStep
      textKey="settings.totp.disable"
      submitVariant="danger"
      onSubmit={handleSubmit}
    />
  );
}
