import {
  recoveryEmailCodeSchema,
  recoveryEmailSchema,
} from '@firmpost/common/schemas/accounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  useConfirmRecoveryEmail,
  useRequestRecoveryEmailChange,
} from '../hooks/useAccount';
import {useForm} from '../hooks/useForm';
import {useNextField} from '../hooks/useNextField';
import {showToast} from '../utils/toast';
import CodeField from './CodeField';
import FormScreen from './FormScreen';
import EmailField from './ui/EmailField';
import PasswordField from './ui/PasswordField';
import TextButton from './ui/TextButton';

/** Sets the recovery address in two steps: the address and password, then the mailed code. */
export default function RecoveryEmailForm({
  intro,
  onSaved,
  children,
  ...screenProps
}) {
  const {t} = useTranslation();
  const requestChange = useRequestRecoveryEmailChange();
  const [request, setRequest] = useState(null);
  const [passwordRef, nextToPassword] = useNextField();
  const form = useForm({
    initialValues: {email: '', password: ''},
    schema: recoveryEmailSchema,
    async onSubmit(values) {
      await requestChange.mutateAsync(values);
      setRequest(values);
    },
  });

  if (request) {
    return (
      <CodeStep
        {...screenProps}
        email={request.email}
        onResend={() => requestChange.mutateAsync(request)}
        onChangeAddress={() => setRequest(null)}
        onSaved={onSaved}
      />
    );
  }
  return (
    <FormScreen
      {...screenProps}
      form={form}
      intro={intro}
      submitLabel={t('settings.recoveryEmail.sendCode')}>
      <EmailField
        {...form.getTextFieldProps('email')}
        {...nextToPassword}
        label={t('settings.recoveryEmail.email')}
        hint={t('settings.recoveryEmail.emailHint')}
      />
      <PasswordField
        {...form.getTextFieldProps('password')}
        ref={passwordRef}
        label={t('auth.yourPassword')}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      {children}
    </FormScreen>
  );
}

function CodeStep({email, onResend, onChangeAddress, onSaved, ...screenProps}) {
  const {t} = useTranslation();
  const confirmEmail = useConfirmRecoveryEmail();
  const form = useForm({
    initialValues: {code: ''},
    schema: recoveryEmailCodeSchema,
    async onSubmit(values) {
      await confirmEmail.mutateAsync(values);
      showToast(t('settings.recoveryEmail.saved'));
      onSaved?.();
    },
  });

  return (
    <FormScreen
      {...screenProps}
      form={form}
      intro={t('auth.verifySignUp.subtitle', {email})}
      submitLabel={t('auth.verifySignUp.submit')}>
      <CodeField
        form={form}
        autoFocus
        inputMode="numeric"
        onResend={onResend}
      />
      <TextButton
        label={t('settings.recoveryEmail.changeAddress')}
        onPress={onChangeAddress}
      />
    </FormScreen>
  );
}
