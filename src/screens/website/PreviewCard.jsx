import {View} from 'react-native';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import Card from '../../components/ui/Card';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {getSpacing} from '../../theme';
import {removeUrlScheme} from '../../utils/urls';
import SitePreview from './SitePreview';

// Zooming out fits the page's heading and buttons into the card.
const ZOOM = 0.625;
const ZOOMED_OUT_STYLE = {
  position: 'absolute',
  width: `${100 / ZOOM}%`,
  height: `${100 / ZOOM}%`,
  transform: [{scale: ZOOM}],
  transformOrigin: 'top left',
};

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
          <View style={ZOOMED_OUT_STYLE}>
            <SitePreview html={website.previewHtml} scrollEnabled={false} />
          </View>
        </Viewport>
      </Card>
    </Touchable>
  );
}

const AddressBar = styled(Text)`
  padding: 6px ${getSpacing('md')};
`;

const Viewport = styled.View`
  height: 240px;
  overflow: hidden;
  pointer-events: none;
`;
