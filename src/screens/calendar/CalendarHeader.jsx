import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import DateTimeDialog from '../../components/DateTimeDialog';
import ProfileButton from '../../components/ProfileButton';
import HeaderButton from '../../components/ui/HeaderButton';
import RootHeader from '../../components/ui/RootHeader';
import SegmentedControl from '../../components/ui/SegmentedControl';
import {useCalendarPreferences} from '../../hooks/useCalendarPreferences';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useDisclosure} from '../../hooks/useDisclosure';
import CalendarsSheet from './CalendarsSheet';
import {VIEWS} from './periods';

// On a narrower screen, "September" does not fit beside the buttons.
const MIN_WIDTH_FOR_FULL_MONTH = 360;

/** `onSelectDay` gets `undefined` for today, which then follows the clock. */
export default function CalendarHeader({selectedDay, onSelectDay}) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const {width, fontScale} = useWindowDimensions();
  const {view, setView} = useCalendarPreferences();
  const picker = useDisclosure();
  const sheet = useDisclosure();
  const month = formatDate(selectedDay, {
    month: width >= MIN_WIDTH_FOR_FULL_MONTH * fontScale ? 'long' : 'short',
  });

  return (
    <>
      <RootHeader
        title={month}
        titleLabel={t('calendar.titleLabel', {month})}
        subtitle={formatDate(selectedDay, {year: 'numeric'})}
        onTitlePress={picker.open}
        actions={
          <>
            <HeaderButton
              icon="calendar-today"
              label={t('calendar.goToToday')}
              onPress={() => onSelectDay(undefined)}
            />
            <HeaderButton
              icon="layers-outline"
              label={t('calendar.layers.title')}
              onPress={sheet.open}
            />
            <ProfileButton />
          </>
        }>
        <SegmentedControl
          variant="header"
          options={VIEWS.map(value => ({
            value,
            label: t(`calendar.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
      </RootHeader>
      <DateTimeDialog
        {...picker.modalProps}
        mode="date"
        title={t('calendar.jumpToDate')}
        value={selectedDay}
        onConfirm={onSelectDay}
      />
      <CalendarsSheet {...sheet.modalProps} />
    </>
  );
}
