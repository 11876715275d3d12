import {newPasswordSchema} from '@firmpost/common/schemas/accounts';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import NewPasswordField from '../../components/NewPasswordField';
import StepHeader from '../../components/StepHeader';
import {useProfile, useReplaceTemporaryPassword} from '../../hooks/useAccount';
import {useForm} from '../../hooks/useForm';

export default function ReplacePasswordScreen() {
  const {t} = useTranslation();
  const {account, mailbox} = useProfile().data;
  const replacePassword = useReplaceTemporaryPassword();
  const form = useForm({
    initialValues: {password: ''},
    schema: newPasswordSchema,
    onSubmit: values => replacePassword.mutateAsync(values),
  });

  return (
    <FormScreen
      form={form}
      isGuarded={false}
      header={
        <StepHeader
          title={t('onboarding.password.title', {businessName: account.name})}
          subtitle={t('onboarding.password.subtitle', {
            address: mailbox.address,
          })}
        />
      }
      submitLabel={t('common.continue')}>
      <NewPasswordField form={form} />
    </FormScreen>
  );
}
