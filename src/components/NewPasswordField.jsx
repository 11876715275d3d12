import {MIN_PASSWORD_LENGTH} from '@firmpost/common/limits/accounts';
import {useTranslation} from 'react-i18next';
import PasswordField from './ui/PasswordField';

/** The `password` field that ends `form`, for a password that the user is choosing. */
export default function NewPasswordField({form, ...fieldProps}) {
  const {t} = useTranslation();
  return (
    <PasswordField
      {...form.getTextFieldProps('password')}
      isNew
      label={t('auth.newPassword')}
      hint={t('auth.passwordHint', {count: MIN_PASSWORD_LENGTH})}
      returnKeyType="go"
      onSubmitEditing={form.submitForm}
      {...fieldProps}
    />
  );
}
