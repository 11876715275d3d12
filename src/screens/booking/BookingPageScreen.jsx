import {useTranslation} from 'react-i18next';
import EditorScreen from '../../components/EditorScreen';
import Card from '../../components/ui/Card';
import Header from '../../components/ui/Header';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import TextField from '../../components/ui/TextField';
import {useBookingPage} from '../../hooks/useBooking';
import DaysOff from './DaysOff';
import MeetingRows from './MeetingRows';
import StatusCard from './StatusCard';
import {useBookingPageForm} from './useBookingPageForm';
import WeeklyHours from './WeeklyHours';

export default function BookingPageScreen() {
  const {t} = useTranslation();
  const query = useBookingPage();
  if (query.data) {
    return <BookingPageEditor page={query.data} />;
  }
  return (
    <Screen layout="cards" header={<Header title={t('booking.title')} />}>
      <QueryContent query={query} errorTitle={t('booking.loadError')} />
    </Screen>
  );
}

function BookingPageEditor({page}) {
  const {t} = useTranslation();
  const form = useBookingPageForm(page);
  return (
    <EditorScreen layout="cards" form={form} title={t('booking.title')}>
      <StatusCard form={form} page={page} />
      <MeetingRows form={form} />
      <WeeklyHours form={form} />
      <DaysOff form={form} />
      <Card>
        <TextField
          autoCapitalize="none"
          autoCorrect={false}
          inputMode="url"
          returnKeyType="done"
          label={t('booking.slug')}
          hint={t('booking.slugHint')}
          {...form.getTextFieldProps('slug')}
        />
      </Card>
    </EditorScreen>
  );
}
