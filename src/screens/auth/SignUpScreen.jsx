import {signupSchema} from '@firmpost/common/schemas/auth';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import NewPasswordField from '../../components/NewPasswordField';
import StepHeader from '../../components/StepHeader';
import EmailField from '../../components/ui/EmailField';
import TextField from '../../components/ui/TextField';
import {useSignUp} from '../../hooks/useAuth';
import {useForm} from '../../hooks/useForm';
import {useNextField} from '../../hooks/useNextField';

export default function SignUpScreen({navigation}) {
  const {t} = useTranslation();
  const signUp = useSignUp();
  const [emailRef, nextToEmail] = useNextField();
  const [passwordRef, nextToPassword] = useNextField();
  const form = useForm({
    initialValues: {businessName: '', email: '', password: ''},
    schema: signupSchema,
    async onSubmit(values) {
      const {signupId} = await signUp.mutateAsync(values);
      navigation.navigate('VerifySignUp', {signupId, email: values.email});
    },
  });

  return (
    <FormScreen
      form={form}
      header={
        <StepHeader
          step={1}
          title={t('auth.signUp.title')}
          subtitle={t('auth.signUp.subtitle')}
        />
      }
      submitLabel={t('common.continue')}>
      <TextField
        {...form.getTextFieldProps('businessName')}
        {...nextToEmail}
        label={t('auth.signUp.businessName')}
        autoCapitalize="words"
        textContentType="organizationName"
      />
      <EmailField
        {...form.getTextFieldProps('email')}
        {...nextToPassword}
        ref={emailRef}
        label={t('auth.signUp.email')}
        hint={t('auth.signUp.emailHint')}
      />
      <NewPasswordField
        ref={passwordRef}
        form={form}
        label={t('auth.password')}
      />
    </FormScreen>
  );
}
