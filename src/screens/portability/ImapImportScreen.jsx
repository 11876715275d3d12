import {DEFAULT_IMAP_PORT} from '@firmpost/common/limits/portability';
import {imapAccountSchema} from '@firmpost/common/schemas/portability';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import FormScreen from '../../components/FormScreen';
import Chip from '../../components/ui/Chip';
import ChipBar from '../../components/ui/ChipBar';
import EmailField from '../../components/ui/EmailField';
import Notice from '../../components/ui/Notice';
import PasswordField from '../../components/ui/PasswordField';
import TextField from '../../components/ui/TextField';
import {useForm} from '../../hooks/useForm';
import {useNextField} from '../../hooks/useNextField';
import {useStartImapImport} from '../../hooks/usePortability';
import {getSpacing} from '../../theme';
import {IMAP_PROVIDERS, findProviderByAddress} from './imapProviders';

export default function ImapImportScreen({navigation}) {
  const {t} = useTranslation();
  const startImport = useStartImapImport();
  const [passwordRef, nextToPassword] = useNextField();
  const [hostRef, nextToHost] = useNextField();
  const form = useForm({
    initialValues: {
      username: '',
      password: '',
      host: '',
      port: String(DEFAULT_IMAP_PORT),
    },
    schema: imapAccountSchema,
    async onSubmit(values) {
      await startImport.mutateAsync(values);
      navigation.goBack();
    },
  });
  const provider = IMAP_PROVIDERS.find(({host}) => host === form.values.host);

  function handleChangeUsername(username) {
    form.setValues(values => ({
      ...values,
      username,
      host: findProviderByAddress(username)?.host ?? values.host,
    }));
  }

  return (
    <FormScreen
      form={form}
      title={t('settings.mailImport.fromAccount')}
      submitLabel={t('settings.mailImport.imap.submit')}>
      <ProviderBar>
        {IMAP_PROVIDERS.map(({name, host}) => (
          <Chip
            key={name}
            label={name}
            isSelected={host === provider?.host}
            onPress={() => form.setFieldValue('host', host)}
          />
        ))}
      </ProviderBar>
      <EmailField
        {...form.getTextFieldProps('username')}
        {...nextToPassword}
        label={t('settings.mailImport.imap.username')}
        onChangeText={handleChangeUsername}
      />
      <PasswordField
        {...form.getTextFieldProps('password')}
        {...nextToHost}
        ref={passwordRef}
        label={t('settings.mailImport.imap.password')}
        hint={
          provider &&
          t('settings.mailImport.imap.appPasswordHint', {name: provider.name})
        }
        autoComplete="off"
      />
      <TextField
        {...form.getTextFieldProps('host')}
        ref={hostRef}
        label={t('settings.mailImport.imap.host')}
        hint={!provider && t('settings.mailImport.imap.hostHint')}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <TextField
        {...form.getTextFieldProps('port')}
        label={t('settings.mailImport.imap.port')}
        inputMode="numeric"
        returnKeyType="done"
      />
      <Notice
        tone="info"
        icon="lock-outline"
        message={t('settings.mailImport.imap.privacy')}
      />
    </FormScreen>
  );
}

const ProviderBar = styled(ChipBar)`
  margin: -${getSpacing('sm')} -${getSpacing('lg')};
`;
