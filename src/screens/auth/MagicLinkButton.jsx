import {useNavigation} from '@react-navigation/native';
import {isEmailAddress} from '@firmpost/common/schemas/fields';
import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import {useRequestMagicLink} from '../../hooks/useAuth';
import {showErrorToast} from '../../utils/toast';

export default function MagicLinkButton({form}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const requestLink = useRequestMagicLink();

  function handlePress() {
    const email = form.values.email.trim();
    if (!isEmailAddress(email)) {
      form.setFieldTouched('email');
      return;
    }
    requestLink.mutate(email, {
      onSuccess: () => navigation.navigate('SignInCode', {email}),
      onError: error => showErrorToast(error),
    });
  }

  return (
    <Button
      label={t('auth.welcome.sendLink')}
      variant="secondary"
      icon="email-fast-outline"
      isLoading={requestLink.isPending}
      onPress={handlePress}
    />
  );
}
