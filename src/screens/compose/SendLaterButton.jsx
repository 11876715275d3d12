import {MAX_SCHEDULE_AHEAD_MS} from '@firmpost/common/limits/mail';
import {isFuture} from 'date-fns/isFuture';
import {startOfToday} from 'date-fns/startOfToday';
import {useTranslation} from 'react-i18next';
import DateTimeDialog from '../../components/DateTimeDialog';
import HeaderButton from '../../components/ui/HeaderButton';
import OptionSheet from '../../components/ui/OptionSheet';
import {useDeferredAction} from '../../components/ui/useDeferredAction';
import {useDateFormat} from '../../hooks/useDateFormat';
import {useDisclosure} from '../../hooks/useDisclosure';
import {showErrorToast} from '../../utils/toast';
import {getSuggestedSendTimes} from './sendTimes';

export default function SendLaterButton({
  previousSendAt,
  disabled,
  onSchedule,
}) {
  const {t} = useTranslation();
  const {formatTime, formatDayAndTime} = useDateFormat();
  const sheet = useDisclosure();
  const picker = useDisclosure();
  const {deferAction, runDeferredAction} = useDeferredAction();
  const suggestions = getSuggestedSendTimes(new Date());

  function schedulePickedDate(date) {
    if (!isFuture(date)) {
      showErrorToast({message: t('compose.sendLater.pastTime')});
    } else if (date - Date.now() > MAX_SCHEDULE_AHEAD_MS) {
      showErrorToast({message: t('errors.send_time_too_far')});
    } else {
      onSchedule(date);
    }
  }

  const options = suggestions.map(({name, date}) => ({
    icon: name.endsWith('Morning')
      ? 'weather-sunset-up'
      : 'white-balance-sunny',
    label: t(`compose.sendLater.${name}`),
    value: formatTime(date),
    onPress: () => onSchedule(date),
  }));
  if (previousSendAt && isFuture(previousSendAt)) {
    options.unshift({
      icon: 'history',
      label: t('compose.sendLater.previous'),
      value: formatDayAndTime(previousSendAt),
      onPress: () => onSchedule(new Date(previousSendAt)),
    });
  }
  options.push({
    icon: 'calendar-clock-outline',
    label: t('compose.sendLater.custom'),
    onPress: picker.open,
  });

  return (
    <>
      <HeaderButton
        icon="clock-outline"
        label={t('compose.sendLater.title')}
        disabled={disabled}
        onPress={sheet.open}
      />
      <OptionSheet
        {...sheet.modalProps}
        title={t('compose.sendLater.title')}
        options={options}
      />
      <DateTimeDialog
        {...picker.modalProps}
        mode="datetime"
        title={t('compose.sendLater.custom')}
        value={suggestions[0].date}
        minimumDate={startOfToday()}
        onConfirm={date => deferAction(() => schedulePickedDate(date))}
        onHidden={runDeferredAction}
      />
    </>
  );
}
