import {passwordResetConfirmSchema} from '@firmpost/common/schemas/auth';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import CodeField from '../../components/CodeField';
import FormScreen from '../../components/FormScreen';
import NewPasswordField from '../../components/NewPasswordField';
import {
  useConfirmPasswordReset,
  useRequestPasswordReset,
} from '../../hooks/useAuth';
import {useForm} from '../../hooks/useForm';
import {useNextField} from '../../hooks/useNextField';

export default function ResetPasswordScreen({route}) {
  const {t} = useTranslation();
  const {email, code: linkCode} = route.params;
  const confirmReset = useConfirmPasswordReset();
  const requestReset = useRequestPasswordReset();
  const [passwordRef, nextToPassword] = useNextField();
  const form = useForm({
    initialValues: {email, code: '', password: ''},
    schema: passwordResetConfirmSchema,
    onSubmit: values => confirmReset.mutateAsync({...values, email}),
  });
  const {setFieldValue} = form;

  // A deep link can also arrive while the screen is open.
  useEffect(() => {
    if (linkCode) {
      setFieldValue('code', linkCode);
    }
  }, [linkCode, setFieldValue]);

  return (
    <FormScreen
      form={form}
      isGuarded={false}
      title={t('auth.resetPassword.title')}
      intro={t('auth.resetPassword.intro', {email})}
      submitLabel={t('auth.resetPassword.submit')}>
      <CodeField
        {...nextToPassword}
        form={form}
        onResend={() => requestReset.mutateAsync(email)}
      />
      <NewPasswordField ref={passwordRef} form={form} />
    </FormScreen>
  );
}
