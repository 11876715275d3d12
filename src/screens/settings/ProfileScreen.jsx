import {profileSchema} from '@firmpost/common/schemas/accounts';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import Avatar from '../../components/ui/Avatar';
import Stack from '../../components/ui/Stack';
import TextField from '../../components/ui/TextField';
import {useProfile, useUpdateProfile} from '../../hooks/useAccount';
import {useForm} from '../../hooks/useForm';
import {showToast} from '../../utils/toast';

export default function ProfileScreen({navigation}) {
  const {t} = useTranslation();
  const {user, account, mailbox} = useProfile().data;
  const isAdmin = user.role === 'admin';
  const updateProfile = useUpdateProfile();
  const form = useForm({
    initialValues: {
      displayName: mailbox.displayName,
      businessName: account.name,
    },
    schema: profileSchema,
    async onSubmit(values) {
      await updateProfile.mutateAsync(
        isAdmin ? values : {displayName: values.displayName},
      );
      showToast(t('settings.profile.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('settings.profile.title')}
      submitLabel={t('common.save')}>
      <Stack align="center">
        <Avatar
          address={mailbox.address}
          name={form.values.displayName.trim()}
          size={72}
        />
      </Stack>
      <TextField
        {...form.getTextFieldProps('displayName')}
        label={t('settings.profile.name')}
        hint={t('settings.profile.nameHint', {address: mailbox.address})}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
      />
      {isAdmin && (
        <TextField
          {...form.getTextFieldProps('businessName')}
          label={t('auth.signUp.businessName')}
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
    </FormScreen>
  );
}
