import {linkSchema} from '@firmpost/common/schemas/links';
import {useTranslation} from 'react-i18next';
import {useForm} from '../../hooks/useForm';
import Button from '../ui/Button';
import Stack from '../ui/Stack';
import TextField from '../ui/TextField';

export default function LinkForm({initialText, onSubmit}) {
  const {t} = useTranslation();
  const form = useForm({
    initialValues: {url: '', text: initialText},
    schema: linkSchema,
    onSubmit,
  });
  return (
    <Stack gap="lg">
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        label={t('compose.link.url')}
        placeholder={t('compose.link.urlPlaceholder')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('url')}
      />
      <TextField
        label={t('compose.link.text')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('text')}
      />
      <Button label={t('compose.link.insert')} onPress={form.submitForm} />
    </Stack>
  );
}
