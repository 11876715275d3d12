import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useBookingPage, useFreeSlots} from '../../hooks/useBooking';
import EmptyState from '../ui/EmptyState';
import QueryContent from '../ui/QueryContent';
import Sheet from '../ui/Sheet';
import {useDeferredAction} from '../ui/useDeferredAction';
import SlotPicker from './SlotPicker';

/** Picks free slots. `onConfirm(starts)` runs once the sheet has closed, so it may navigate. */
export default function ProposeTimesSheet({
  isVisible,
  initialStarts = [],
  onConfirm,
  onClose,
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {deferAction, runDeferredAction} = useDeferredAction();

  function closeThenRun(action) {
    deferAction(action);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('booking.propose.title')}
      onClose={onClose}
      onHidden={runDeferredAction}>
      <FreeSlots
        initialStarts={initialStarts}
        onConfirm={starts => closeThenRun(() => onConfirm(starts))}
        onOpenSettings={() =>
          closeThenRun(() => navigation.navigate('BookingPage'))
        }
      />
    </Sheet>
  );
}

function FreeSlots({onOpenSettings, ...pickerProps}) {
  const {t} = useTranslation();
  const query = useFreeSlots();
  const emptyKey = useBookingPage().data?.enabled
    ? 'booking.propose.noSlots'
    : 'booking.propose.disabled';
  const emptyState = (
    <EmptyState
      icon="calendar-clock-outline"
      title={t(`${emptyKey}.title`)}
      message={t(`${emptyKey}.message`)}
      action={{
        label: t('booking.propose.openSettings'),
        onPress: onOpenSettings,
      }}
    />
  );
  return (
    <QueryContent query={query} errorTitle={t('booking.propose.loadError')}>
      {slots =>
        slots.length > 0 ? (
          <SlotPicker slots={slots} {...pickerProps} />
        ) : (
          emptyState
        )
      }
    </QueryContent>
  );
}
