import {passwordChangeSchema} from '@firmpost/common/schemas/accounts';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import NewPasswordField from '../../components/NewPasswordField';
import PasswordField from '../../components/ui/PasswordField';
import {useChangePassword} from '../../hooks/useAccount';
import {useForm} from '../../hooks/useForm';
import {useNextField} from '../../hooks/useNextField';
import {showToast} from '../../utils/toast';

export default function ChangePasswordScreen({navigation}) {
  const {t} = useTranslation();
  const changePassword = useChangePassword();
  const [passwordRef, nextToPassword] = useNextField();
  const form = useForm({
    initialValues: {currentPassword: '', password: ''},
    schema: passwordChangeSchema,
    async onSubmit(values) {
      await changePassword.mutateAsync(values);
      showToast(t('settings.password.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('settings.password.title')}
      intro={t('settings.password.intro')}
      submitLabel={t('common.save')}>
      <PasswordField
        {...form.getTextFieldProps('currentPassword')}
        {...nextToPassword}
        label={t('settings.password.current')}
      />
      <NewPasswordField ref={passwordRef} form={form} />
    </FormScreen>
  );
}
