import {mailboxSchema} from '@firmpost/common/schemas/mailboxes';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import MailboxFields from '../../components/MailboxFields';
import StepHeader from '../../components/StepHeader';
import {useProfile} from '../../hooks/useAccount';
import {useForm} from '../../hooks/useForm';
import {useCreateMailbox} from '../../hooks/useTeam';
import SenderPreview from './SenderPreview';

export default function CreateMailboxScreen() {
  const {t} = useTranslation();
  const {domain} = useProfile().data;
  const createMailbox = useCreateMailbox();
  const form = useForm({
    initialValues: {displayName: '', localPart: ''},
    schema: mailboxSchema,
    onSubmit: values => createMailbox.mutateAsync(values),
  });
  const localPart =
    form.values.localPart.trim().toLowerCase() ||
    t('onboarding.mailbox.previewLocalPart');

  return (
    <FormScreen
      form={form}
      isGuarded={false}
      header={
        <StepHeader
          step={3}
          title={t('onboarding.mailbox.title')}
          subtitle={t('onboarding.mailbox.subtitle')}
        />
      }
      submitLabel={t('onboarding.mailbox.submit')}>
      <MailboxFields
        form={form}
        nameLabel={t('onboarding.mailbox.name')}
        domainName={domain.name}
      />
      <SenderPreview
        name={form.values.displayName.trim() || t('onboarding.mailbox.name')}
        address={`${localPart}@${domain.name}`}
      />
    </FormScreen>
  );
}
