import {useEffect, useRef} from 'react';
import {DELETION_GRACE_DAY_COUNT} from '@firmpost/common/limits/accounts';
import {passwordConfirmationSchema} from '@firmpost/common/schemas/accounts';
import {useTranslation} from 'react-i18next';
import FormScreen from '../../components/FormScreen';
import Card from '../../components/ui/Card';
import IconTile from '../../components/ui/IconTile';
import PasswordField from '../../components/ui/PasswordField';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {useProfile, useRequestDeletion} from '../../hooks/useAccount';
import {useForm} from '../../hooks/useForm';

export default function DeleteAccountScreen({navigation}) {
  const {t} = useTranslation();
  const {user, account, mailbox} = useProfile().data;
  const requestDeletion = useRequestDeletion();
  const form = useForm({
    initialValues: {password: ''},
    schema: passwordConfirmationSchema,
    onSubmit: values => requestDeletion.mutateAsync(values),
  });
  const textKey = `settings.deletion.${user.role}`;
  const passwordRef = useRef(null);
  const passwordError = form.getFieldError('password');

  // On a small phone, the field and its error are below the fold.
  useEffect(() => {
    if (passwordError) {
      passwordRef.current.focus();
    }
  }, [passwordError, form.submitCount]);

  return (
    <FormScreen
      form={form}
      isGuarded={false}
      title={t('settings.deletion.title')}
      submitLabel={t(`${textKey}.submit`)}
      submitVariant="danger">
      <Card gap="sm">
        <Stack horizontal gap="md">
          <IconTile icon="alert-outline" tone="danger" />
          <Stack fill>
            <Text role="heading" variant="barTitle">
              {t(`${textKey}.title`, {
                businessName: account.name,
                address: mailbox.address,
              })}
            </Text>
          </Stack>
        </Stack>
        <Text variant="row" color="textSecondary">
          {t(`${textKey}.message`)}
        </Text>
        <Text variant="row" color="textSecondary">
          {t('settings.deletion.gracePeriod', {
            count: DELETION_GRACE_DAY_COUNT,
          })}
        </Text>
      </Card>
      <RowGroup>
        <Row
          icon="download-outline"
          tone="info"
          title={t('settings.deletion.exportFirst')}
          subtitle={t(`${textKey}.exportHint`)}
          onPress={() => navigation.navigate('ExportData')}
        />
      </RowGroup>
      <PasswordField
        {...form.getTextFieldProps('password')}
        ref={passwordRef}
        label={t('auth.yourPassword')}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
