import {passwordConfirmationSchema} from '@firmpost/common/schemas/accounts';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import PasswordField from '../../components/ui/PasswordField';
import {useForm} from '../../hooks/useForm';

/** Asks for the password, with the `title`, `intro` and `submit` texts under `textKey`. */
export default function PasswordStep({textKey, submitVariant, onSubmit}) {
  const {t} = useTranslation();
  const form = useForm({
    initialValues: {password: ''},
    schema: passwordConfirmationSchema,
    onSubmit: values => onSubmit(values),
  });

  return (
    <FormScreen
      form={form}
      isGuarded={false}
      title={t(`${textKey}.title`)}
      intro={t(`${textKey}.intro`)}
      submitLabel={t(`${textKey}.submit`)}
      submitVariant={submitVariant}>
      <PasswordField
        {...form.getTextFieldProps('password')}
        label={t('auth.yourPassword')}
        autoFocus
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
