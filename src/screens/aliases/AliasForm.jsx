import {aliasSchema} from '@firmpost/common/schemas/aliases';
import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import FormError from '../../components/ui/FormError';
import Stack from '../../components/ui/Stack';
import TextField from '../../components/ui/TextField';
import {useProfile} from '../../hooks/useAccount';
import {useCreateAlias} from '../../hooks/useAliases';
import {useForm} from '../../hooks/useForm';
import {showToast} from '../../utils/toast';

export default function AliasForm({onCreated}) {
  const {t} = useTranslation();
  const {mailbox} = useProfile().data;
  const createAlias = useCreateAlias();
  const form = useForm({
    initialValues: {localPart: ''},
    schema: aliasSchema,
    async onSubmit(values) {
      const {address} = await createAlias.mutateAsync(values);
      onCreated();
      showToast(t('aliases.created', {address}));
    },
  });

  return (
    <Stack gap="lg">
      <TextField
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        inputMode="email"
        label={t('aliases.address')}
        placeholder={t('aliases.placeholder')}
        suffix={mailbox.address.slice(mailbox.localPart.length)}
        hint={t('aliases.deliversTo', {address: mailbox.address})}
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('localPart')}
      />
      <FormError message={form.formError} />
      <Button
        label={t('aliases.create')}
        needsConnection
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Stack>
  );
}
