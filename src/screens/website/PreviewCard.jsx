import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import Card from '../../components/ui/Card';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {getSpacing} from '../../theme';
import {removeUrlScheme} from '../../utils/urls';
import SitePreview from './SitePreview';

export default function PreviewCard({website}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('website.openPreview')}
      onPress={() => navigation.navigate('WebsitePreview')}>
      <Card isPadded={false}>
        <AddressBar
          variant="caption"
          color="textSecondary"
          align="center"
          numberOfLines={1}>
          {removeUrlScheme(website.url)}
        </AddressBar>
        <Viewport aria-hidden>
          <SitePreview html={website.previewHtml} scrollEnabled={false} />
        </Viewport>
      </Card>
    </Touchable>
  );
}

const AddressBar = styled(Text)`
  padding: 6px ${getSpacing('md')};
`;

const Viewport = styled.View`
  height: 280px;
  pointer-events: none;
`;
