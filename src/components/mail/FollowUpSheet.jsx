import {FOLLOW_UP_DAY_COUNTS} from '@firmpost/common/limits/writing';
import {addDays} from 'date-fns/addDays';
import {setHours} from 'date-fns/setHours';
import {startOfTomorrow} from 'date-fns/startOfTomorrow';
import {useTranslation} from 'react-i18next';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useDisclosure} from '../../hooks/useDisclosure';
import DateTimeDialog from '../DateTimeDialog';
import OptionSheet from '../ui/OptionSheet';

const REMINDER_HOUR = 9;

/** Asks when to remind. `onSelect` gets `{date, dayCount}`, with no `dayCount` for a custom date. */
export default function FollowUpSheet({
  title,
  onSelect,
  onTurnOff,
  ...sheetProps
}) {
  const {t} = useTranslation();
  const {formatDay} = useDateFormat();
  const picker = useDisclosure();

  const options = FOLLOW_UP_DAY_COUNTS.map(dayCount => {
    const date = addDays(new Date(), dayCount);
    return {
      icon: 'bell-ring-outline',
      label: t('followUps.inDays', {count: dayCount}),
      value: formatDay(date),
      onPress: () => onSelect({date, dayCount}),
    };
  });
  options.push({
    icon: 'calendar-outline',
    label: t('followUps.pickDate'),
    onPress: picker.open,
  });
  if (onTurnOff) {
    options.push({
      icon: 'bell-off-outline',
      label: t('followUps.turnOff'),
      onPress: onTurnOff,
    });
  }

  return (
    <>
      <OptionSheet title={title} options={options} {...sheetProps} />
      <DateTimeDialog
        {...picker.modalProps}
        mode="date"
        title={title}
        value={setHours(startOfTomorrow(), REMINDER_HOUR)}
        minimumDate={startOfTomorrow()}
        onConfirm={date => onSelect({date})}
      />
    </>
  );
}
