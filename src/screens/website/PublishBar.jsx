import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Button from '../../components/ui/Button';
import ButtonRow from '../../components/ui/ButtonRow';
import FormError from '../../components/ui/FormError';
import Notice from '../../components/ui/Notice';
import {useProfile} from '../../hooks/useAccount';

export default function PublishBar({form, error, hasChanges}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isDomainActive = useProfile().data.domain.status === 'active';

  return (
    <>
      {!isDomainActive && (
        <Notice
          tone="warning"
          icon="web-clock"
          message={t('errors.website_needs_domain')}
          action={{
            label: t('website.setUpDomain'),
            onPress: () => navigation.navigate('DomainRecords'),
          }}
        />
      )}
      <FormError message={error} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('website.preview')}
          onPress={() => navigation.navigate('WebsitePreview')}
        />
        <Button
          needsConnection
          label={t(hasChanges ? 'website.publish' : 'website.upToDate')}
          disabled={!isDomainActive || !hasChanges}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </>
  );
}
