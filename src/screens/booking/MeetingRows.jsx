import {useTranslation} from 'react-i18next';
import ChoiceRow from '../../components/ChoiceRow';
import RowGroup from '../../components/ui/RowGroup';
import {MINUTES_PER_DAY} from '../../utils/events';

const FIELDS = [
  {name: 'durationMin', unitMinutes: 1, choices: [15, 20, 30, 45, 60, 90, 120]},
  {name: 'bufferMin', unitMinutes: 1, choices: [0, 5, 10, 15, 30, 60]},
  {
    name: 'minNoticeHours',
    unitMinutes: 60,
    choices: [0, 1, 2, 4, 12, 24, 48, 168],
  },
];

export default function MeetingRows({form}) {
  const {t} = useTranslation();

  function formatDuration(minuteCount) {
    if (minuteCount === 0) {
      return t('booking.duration.none');
    }
    if (minuteCount % MINUTES_PER_DAY === 0) {
      return t('booking.duration.days', {count: minuteCount / MINUTES_PER_DAY});
    }
    return minuteCount % 60 === 0
      ? t('booking.duration.hours', {count: minuteCount / 60})
      : t('booking.duration.minutes', {count: minuteCount});
  }

  return (
    <RowGroup title={t('booking.meeting')} hasIcons={false}>
      {FIELDS.map(({name, unitMinutes, choices}) => (
        <ChoiceRow
          key={name}
          title={t(`booking.fields.${name}`)}
          value={formatDuration(form.values[name] * unitMinutes)}
          options={choices.map(choice => ({
            label: formatDuration(choice * unitMinutes),
            onPress: () => form.setFieldValue(name, choice),
          }))}
        />
      ))}
    </RowGroup>
  );
}
