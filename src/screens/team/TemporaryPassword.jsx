import {useTranslation} from 'react-i18next';
import CopyButton from '../../components/CopyButton';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import {usePlatform} from '../../context/PlatformContext';
import {showErrorToast} from '../../utils/toast';

export default function TemporaryPassword({address, password}) {
  const {t} = useTranslation();
  const {share} = usePlatform();

  function handleShare() {
    share
      .shareText({
        title: t('team.temporaryPassword.shareTitle'),
        message: t('team.temporaryPassword.shareMessage', {address, password}),
      })
      .catch(showErrorToast);
  }

  return (
    <Stack gap="md">
      <Stack>
        <Text variant="caption" color="textSecondary">
          {t('onboarding.mailbox.address')}
        </Text>
        <Text weight="semibold">{address}</Text>
      </Stack>
      <Stack horizontal>
        <Stack fill>
          <Text variant="caption" color="textSecondary">
            {t('team.temporaryPassword.label')}
          </Text>
          <Text selectable testID="temporary-password" variant="heading">
            {password}
          </Text>
        </Stack>
        <CopyButton label={t('team.temporaryPassword.copy')} text={password} />
      </Stack>
      <Notice
        tone="warning"
        icon="eye-off-outline"
        message={t('team.temporaryPassword.notice')}
      />
      <Button
        label={t('team.temporaryPassword.share')}
        variant="secondary"
        icon="share-variant-outline"
        onPress={handleShare}
      />
    </Stack>
  );
}
