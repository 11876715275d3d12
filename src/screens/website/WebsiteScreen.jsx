import {useTranslation} from 'react-i18next';
import Header from '../../components/ui/Header';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import TextField from '../../components/ui/TextField';
import UnsavedChangesGuard from '../../components/UnsavedChangesGuard';
import WebsiteStatusTag from '../../components/WebsiteStatusTag';
import {useNextField} from '../../hooks/useNextField';
import {useWebsite} from '../../hooks/useWebsite';
import DesignPicker from './DesignPicker';
import LiveSiteRows from './LiveSiteRows';
import PreviewCard from './PreviewCard';
import PublishBar from './PublishBar';
import SiteOptionRows from './SiteOptionRows';
import {useWebsiteForm} from './useWebsiteForm';

export default function WebsiteScreen() {
  const {t} = useTranslation();
  const query = useWebsite();
  if (query.data) {
    return <WebsiteBuilder website={query.data} />;
  }
  return (
    <Screen header={<Header title={t('website.title')} />}>
      <QueryContent query={query} errorTitle={t('website.loadError')} />
    </Screen>
  );
}

function WebsiteBuilder({website}) {
  const {t} = useTranslation();
  const {form, error, hasUnsavedChanges} = useWebsiteForm(website);
  const [taglineRef, nextToTagline] = useNextField();
  const [aboutRef, nextToAbout] = useNextField();

  return (
    <Screen
      header={
        <Header
          title={t('website.title')}
          actions={<WebsiteStatusTag website={website} />}
        />
      }
      footer={
        <PublishBar
          form={form}
          error={error}
          hasChanges={hasUnsavedChanges || website.hasUnpublishedChanges}
        />
      }
      overlay={<UnsavedChangesGuard hasChanges={hasUnsavedChanges} />}>
      <PreviewCard website={website} />
      <DesignPicker
        value={form.values.design}
        onChange={design => form.setFieldValue('design', design)}
      />
      <TextField
        autoCapitalize="words"
        label={t('website.businessName')}
        {...nextToTagline}
        {...form.getTextFieldProps('businessName')}
      />
      <TextField
        label={t('website.tagline')}
        placeholder={t('website.taglinePlaceholder')}
        ref={taglineRef}
        {...nextToAbout}
        {...form.getTextFieldProps('tagline')}
      />
      <TextField
        multiline
        label={t('website.about')}
        placeholder={t('website.aboutPlaceholder')}
        ref={aboutRef}
        {...form.getTextFieldProps('about')}
      />
      <SiteOptionRows form={form} contactAddress={website.contactAddress} />
      <LiveSiteRows website={website} />
    </Screen>
  );
}
