import {templateSchema} from '@firmpost/common/schemas/templates';
import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import FormError from '../../components/ui/FormError';
import Stack from '../../components/ui/Stack';
import TextField from '../../components/ui/TextField';
import {useForm} from '../../hooks/useForm';
import {useSaveTemplate} from '../../hooks/useTemplates';
import {showToast} from '../../utils/toast';

export default function SaveTemplateForm({
  draft: {subject, bodyHtml},
  onSaved,
}) {
  const {t} = useTranslation();
  const saveTemplate = useSaveTemplate();
  const form = useForm({
    initialValues: {name: subject, subject, bodyHtml},
    schema: templateSchema,
    async onSubmit(values) {
      await saveTemplate.mutateAsync(values);
      onSaved();
      showToast(t('templates.saved'));
    },
  });

  return (
    <Stack gap="lg">
      <TextField
        autoFocus
        returnKeyType="done"
        label={t('templates.name')}
        hint={t('templates.saveAsHint')}
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('name')}
      />
      <FormError
        message={
          form.formError ??
          form.getFieldError('bodyHtml') ??
          form.getFieldError('subject')
        }
      />
      <Button
        label={t('templates.save')}
        needsConnection
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Stack>
  );
}
