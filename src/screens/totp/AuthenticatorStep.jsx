import {totpCodeSchema} from '@firmpost/common/schemas/totp';
import {useTranslation} from 'react-i18next';
import CodeField from '../../components/CodeField';
import CopyButton from '../../components/CopyButton';
import FormScreen from '../../components/FormScreen';
import QrCode from '../../components/QrCode';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import Divider from '../../components/ui/Divider';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {useForm} from '../../hooks/useForm';
import {useOpenUrl} from '../../hooks/useOpenUrl';

export default function AuthenticatorStep({setup: {secret, uri}, onSubmit}) {
  const {t} = useTranslation();
  const openUrl = useOpenUrl('settings.totp.authenticator.missing');
  const form = useForm({
    initialValues: {code: ''},
    schema: totpCodeSchema,
    onSubmit: values => onSubmit(values),
  });

  return (
    <FormScreen
      form={form}
      isGuarded={false}
      title={t('settings.totp.setup.title')}
      intro={t('settings.totp.authenticator.intro')}
      submitLabel={t('settings.totp.authenticator.submit')}>
      <Button
        isCompact
        variant="secondary"
        icon="open-in-new"
        label={t('settings.totp.authenticator.open')}
        onPress={() => openUrl(uri)}
      />
      <CodeField form={form} labelAction={null} inputMode="numeric" />
      <Card gap="md">
        <Stack align="center" gap="sm">
          <Text variant="caption" color="textSecondary" align="center">
            {t('settings.totp.authenticator.scan')}
          </Text>
          <QrCode
            text={uri}
            label={t('settings.totp.authenticator.qrCode')}
            size={176}
          />
        </Stack>
        <Divider />
        <Stack horizontal>
          <Stack fill>
            <Text variant="caption" color="textSecondary">
              {t('settings.totp.authenticator.key')}
            </Text>
            <Text selectable variant="row" weight="semibold">
              {secret.match(/.{4}/g).join(' ')}
            </Text>
          </Stack>
          <CopyButton
            label={t('settings.totp.authenticator.copyKey')}
            text={secret}
          />
        </Stack>
      </Card>
    </FormScreen>
  );
}
