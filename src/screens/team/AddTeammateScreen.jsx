import {useNavigation} from '@react-navigation/native';
import {mailboxSchema} from '@firmpost/common/schemas/mailboxes';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import MailboxFields from '../../components/MailboxFields';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {useProfile} from '../../hooks/useAccount';
import {useForm} from '../../hooks/useForm';
import {useCreateMailbox} from '../../hooks/useTeam';
import RolePicker from './RolePicker';
import TemporaryPassword from './TemporaryPassword';

export default function AddTeammateScreen() {
  const {t} = useTranslation();
  const {domain} = useProfile().data;
  const createMailbox = useCreateMailbox();
  const form = useForm({
    initialValues: {displayName: '', localPart: '', role: 'member'},
    schema: mailboxSchema,
    onSubmit: values => createMailbox.mutateAsync(values),
  });

  if (createMailbox.isSuccess) {
    return <TeammateAdded mailbox={createMailbox.data} />;
  }
  return (
    <FormScreen
      form={form}
      title={t('team.add.title')}
      submitLabel={t('team.add.submit')}>
      <MailboxFields
        form={form}
        nameLabel={t('team.add.name')}
        domainName={domain.name}
      />
      <RolePicker
        value={form.values.role}
        onChange={role => form.setFieldValue('role', role)}
      />
    </FormScreen>
  );
}

function TeammateAdded({mailbox}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen
      header={<Header title={t('team.add.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <Stack align="center" gap="md">
        <Avatar
          address={mailbox.address}
          name={mailbox.displayName}
          size={72}
        />
        <Text role="heading" variant="heading" align="center">
          {t('team.add.done', {name: mailbox.displayName})}
        </Text>
      </Stack>
      <Card>
        <TemporaryPassword
          address={mailbox.address}
          password={mailbox.temporaryPassword}
        />
      </Card>
    </Screen>
  );
}
