import {senderRuleSchema} from '@firmpost/common/schemas/spam';
import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import EmailField from '../../components/ui/EmailField';
import FormError from '../../components/ui/FormError';
import Stack from '../../components/ui/Stack';
import {useForm} from '../../hooks/useForm';

export default function SenderForm({submitLabel, onSubmit}) {
  const {t} = useTranslation();
  const form = useForm({
    initialValues: {address: ''},
    schema: senderRuleSchema,
    onSubmit,
  });
  return (
    <Stack gap="lg">
      <EmailField
        autoFocus
        autoComplete="off"
        returnKeyType="done"
        label={t('spam.address')}
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('address')}
      />
      <FormError message={form.formError} />
      <Button
        label={submitLabel}
        needsConnection
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Stack>
  );
}
