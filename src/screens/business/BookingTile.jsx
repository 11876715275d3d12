import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Tag from '../../components/ui/Tag';
import {useBookingPage, useBookings} from '../../hooks/useBooking';
import FeatureTile from './FeatureTile';

export default function BookingTile() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const page = useBookingPage().data;
  const count = useBookings().data?.length ?? 0;
  const status = page?.enabled ? (
    <Tag tone="success" label={t('booking.on')} />
  ) : (
    <Tag label={t('booking.off')} />
  );
  return (
    <FeatureTile
      icon="calendar-check-outline"
      title={t('booking.title')}
      subtitle={
        count > 0 ? t('booking.upcoming.count', {count}) : t('booking.tileHint')
      }
      status={page && status}
      onPress={() => navigation.navigate('BookingPage')}
    />
  );
}
