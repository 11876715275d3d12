import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import CopyButton from '../../components/CopyButton';
import Card from '../../components/ui/Card';
import Divider from '../../components/ui/Divider';
import IconButton from '../../components/ui/IconButton';
import Row from '../../components/ui/Row';
import {ROW_INSET} from '../../components/ui/RowGroup';
import Stack from '../../components/ui/Stack';
import Switch from '../../components/ui/Switch';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {usePlatform} from '../../context/PlatformContext';
import {useBookings, useFreeSlots} from '../../hooks/useBooking';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import {getColor, getRadius, getSpacing} from '../../theme';
import {showErrorToast} from '../../utils/toast';
import {removeUrlScheme} from '../../utils/urls';

export default function StatusCard({form, page}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDayAndTime} = useDateFormat();
  const slots = useFreeSlots().data;
  const bookings = useBookings().data;
  const {enabled} = form.values;

  function describeStatus() {
    if (enabled !== page.enabled) {
      return t(
        enabled
          ? 'booking.status.saveToEnable'
          : 'booking.status.saveToDisable',
      );
    }
    if (!enabled || !slots) {
      return t(enabled ? 'booking.status.enabled' : 'booking.status.disabled');
    }
    return slots.length > 0
      ? t('booking.status.nextSlot', {time: formatDayAndTime(slots[0].start)})
      : t('booking.status.noSlots');
  }

  return (
    <Card isPadded={false}>
      <SwitchLine horizontal gap="md">
        <Stack fill>
          <Text weight="semibold">{t('booking.takingBookings')}</Text>
          <Text variant="caption" color="textSecondary">
            {describeStatus()}
          </Text>
        </Stack>
        <Switch
          label={t('booking.takingBookings')}
          value={enabled}
          onValueChange={value => form.setFieldValue('enabled', value)}
        />
      </SwitchLine>
      {page.enabled && <PageLink url={page.url} />}
      {page.id && (
        <>
          <Divider inset={ROW_INSET} />
          <Row
            title={t('booking.upcoming.title')}
            value={bookings && String(bookings.length)}
            onPress={() => navigation.navigate('Bookings')}
          />
        </>
      )}
    </Card>
  );
}

function PageLink({url}) {
  const {t} = useTranslation();
  const {share} = usePlatform();
  const openUrl = useOpenUrl();
  return (
    <LinkFrame horizontal>
      <LinkButton
        role="link"
        label={t('booking.openLink')}
        onPress={() => openUrl(url)}>
        <Text variant="detail" numberOfLines={1} ellipsizeMode="head">
          {removeUrlScheme(url)}
        </Text>
      </LinkButton>
      <CopyButton label={t('booking.copyLink')} text={url} />
      <IconButton
        icon="export-variant"
        color="info"
        size={20}
        label={t('booking.shareLink')}
        onPress={() =>
          share
            .shareText({title: t('booking.shareTitle'), message: url})
            .catch(showErrorToast)
        }
      />
    </LinkFrame>
  );
}

const SwitchLine = styled(Stack)`
  padding: ${ROW_INSET}px;
`;

const LinkFrame = styled(Stack)`
  margin: 0 ${ROW_INSET}px ${ROW_INSET}px;
  border-radius: ${getRadius('control')};
  border-width: 1px;
  border-color: ${getColor('border')};
  background-color: ${getColor('background')};
`;

const LinkButton = styled(Touchable)`
  flex: 1;
  padding: 14px 0 14px ${getSpacing('md')};
`;
