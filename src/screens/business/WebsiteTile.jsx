import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import WebsiteStatusTag from '../../components/WebsiteStatusTag';
import {useWebsite} from '../../hooks/useWebsite';
import {removeUrlScheme} from '../../utils/urls';
import FeatureTile from './FeatureTile';

export default function WebsiteTile() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const website = useWebsite().data;
  return (
    <FeatureTile
      icon="web"
      title={t('website.title')}
      subtitle={
        website?.published
          ? removeUrlScheme(website.url)
          : t('website.tileHint')
      }
      status={website && <WebsiteStatusTag website={website} />}
      onPress={() => navigation.navigate('Website')}
    />
  );
}
