import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {showErrorToast, showToast} from '../utils/toast';
import TextButton from './ui/TextButton';
import TextField from './ui/TextField';

/** The `code` field of `form`, with a button that calls the async `onResend`. */
export default function CodeField({form, onResend, ...fieldProps}) {
  const {t} = useTranslation();
  const [isResending, setIsResending] = useState(false);

  async function handleResend() {
    setIsResending(true);
    await onResend().then(
      () => showToast(t('auth.codeResent')),
      showErrorToast,
    );
    setIsResending(false);
  }

  return (
    <SpacedField
      {...form.getTextFieldProps('code')}
      label={t('auth.code')}
      labelAction={
        <TextButton
          label={t('auth.resendCode')}
          disabled={isResending}
          onPress={handleResend}
        />
      }
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      returnKeyType="go"
      onSubmitEditing={form.submitForm}
      {...fieldProps}
    />
  );
}

const SpacedField = styled(TextField)`
  font-size: 20px;
  font-weight: 600;
  letter-spacing: 4px;
`;
