import {useTranslation} from 'react-i18next';
import Header from '../../components/ui/Header';
import Screen from '../../components/ui/Screen';
import {useWebsite} from '../../hooks/useWebsite';
import SitePreview from './SitePreview';

export default function WebsitePreviewScreen() {
  const {t} = useTranslation();
  const {previewHtml} = useWebsite().data;
  return (
    <Screen
      layout="list"
      background="header"
      header={<Header hasCloseButton title={t('website.preview')} />}>
      <SitePreview html={previewHtml} />
    </Screen>
  );
}
