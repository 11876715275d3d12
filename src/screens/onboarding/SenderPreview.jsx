import {useTranslation} from 'react-i18next';
import Avatar from '../../components/ui/Avatar';
import Card from '../../components/ui/Card';
import Icon from '../../components/ui/Icon';
import SectionTitle from '../../components/ui/SectionTitle';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';

/** How mail from the new mailbox appears in a customer's inbox. */
export default function SenderPreview({name, address}) {
  const {t} = useTranslation();
  return (
    <Stack gap="sm">
      <SectionTitle>{t('onboarding.mailbox.preview')}</SectionTitle>
      <Card horizontal gap="md" align="flex-start">
        <Avatar address={address} name={name} />
        <Stack fill>
          <Stack horizontal gap="sm">
            <Icon name="circle" size={10} color="info" />
            <Stack fill>
              <Text weight="bold" numberOfLines={1}>
                {name}
              </Text>
            </Stack>
            <Text variant="tag" color="info">
              {t('onboarding.mailbox.previewTime')}
            </Text>
          </Stack>
          <Text variant="detail" weight="semibold">
            {address}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={1}>
            {t('onboarding.mailbox.previewSnippet')}
          </Text>
        </Stack>
      </Card>
    </Stack>
  );
}
