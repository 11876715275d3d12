import {signupVerifySchema} from '@firmpost/common/schemas/auth';
import {useTranslation} from 'react-i18next';
import CodeField from '../../components/CodeField';
import FormScreen from '../../components/FormScreen';
import StepHeader from '../../components/StepHeader';
import {useResendSignUpCode, useVerifySignUp} from '../../hooks/useAuth';
import {useForm} from '../../hooks/useForm';
import {useSavePendingSignUp} from './pendingSignUp';

export default function VerifySignUpScreen({route}) {
  const {t} = useTranslation();
  const {signupId, email} = route.params;
  const verifySignUp = useVerifySignUp();
  const resendCode = useResendSignUpCode();
  const clearPendingSignUp = useSavePendingSignUp(signupId, email);
  const form = useForm({
    initialValues: {signupId, code: ''},
    schema: signupVerifySchema,
    onSubmit: values =>
      verifySignUp.mutateAsync(values).then(clearPendingSignUp),
  });

  return (
    <FormScreen
      form={form}
      isGuarded={false}
      header={
        <StepHeader
          step={1}
          title={t('auth.verifySignUp.title')}
          subtitle={t('auth.verifySignUp.subtitle', {email})}
        />
      }
      submitLabel={t('auth.verifySignUp.submit')}>
      <CodeField
        form={form}
        autoFocus
        inputMode="numeric"
        onResend={() => resendCode.mutateAsync(signupId)}
      />
    </FormScreen>
  );
}
