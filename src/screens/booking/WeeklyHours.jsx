import {getZoneCity} from '@firmpost/common/timeZones';
import {useTranslation} from 'react-i18next';
import RowGroup from '../../components/ui/RowGroup';
import {usePlatform} from '../../context/PlatformContext';
import TimeZoneRow from './TimeZoneRow';
import WeekdayRow from './WeekdayRow';
import {replaceDayWindows} from './windows';

export default function WeeklyHours({form}) {
  const {t} = useTranslation();
  const {firstDayOfWeek} = usePlatform().device.getLocale();
  const {windows, timezone} = form.values;
  const weekdays = Array.from(
    {length: 7},
    (_, index) => (firstDayOfWeek + index) % 7,
  );

  return (
    <RowGroup
      title={t('booking.hours.title', {city: getZoneCity(timezone)})}
      hasIcons={false}>
      {weekdays.map(weekday => (
        <WeekdayRow
          key={weekday}
          weekday={weekday}
          windows={windows.filter(window => window.weekday === weekday)}
          onChange={dayWindows =>
            form.setFieldValue(
              'windows',
              replaceDayWindows(windows, weekday, dayWindows),
            )
          }
        />
      ))}
      <TimeZoneRow
        value={timezone}
        onChange={value => form.setFieldValue('timezone', value)}
      />
    </RowGroup>
  );
}
