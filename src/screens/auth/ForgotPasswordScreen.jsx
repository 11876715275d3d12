import {codeRequestSchema} from '@firmpost/common/schemas/auth';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import EmailField from '../../components/ui/EmailField';
import {useRequestPasswordReset} from '../../hooks/useAuth';
import {useForm} from '../../hooks/useForm';

export default function ForgotPasswordScreen({navigation, route}) {
  const {t} = useTranslation();
  const requestReset = useRequestPasswordReset();
  const form = useForm({
    initialValues: {email: route.params.email},
    schema: codeRequestSchema,
    async onSubmit({email}) {
      await requestReset.mutateAsync(email);
      navigation.navigate('ResetPassword', {email});
    },
  });

  return (
    <FormScreen
      form={form}
      isGuarded={false}
      title={t('auth.forgotPassword.title')}
      intro={t('auth.forgotPassword.intro')}
      submitLabel={t('auth.forgotPassword.submit')}>
      <EmailField
        {...form.getTextFieldProps('email')}
        label={t('auth.email')}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
