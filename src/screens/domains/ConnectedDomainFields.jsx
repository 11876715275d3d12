import {useTranslation} from 'react-i18next';
import Notice from '../../components/ui/Notice';
import TextField from '../../components/ui/TextField';

export default function ConnectedDomainFields({form}) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        {...form.getTextFieldProps('name')}
        label={t('domains.connect.name')}
        placeholder={t('domains.connect.placeholder')}
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <Notice
        tone="info"
        icon="dns-outline"
        title={t('domains.connect.noticeTitle')}
        message={t('domains.connect.notice')}
      />
    </>
  );
}
