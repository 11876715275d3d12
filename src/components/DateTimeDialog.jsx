import {useState} from 'react';
import {Platform} from 'react-native';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {usePlatform} from '../context/PlatformContext';
import Button from './ui/Button';
import Sheet from './ui/Sheet';
import Stack from './ui/Stack';

const STEPS = {date: ['date'], time: ['time'], datetime: ['date', 'time']};

/**
 * Picks a `date`, a `time`, or with `datetime` one after the other, starting from `value`.
 * Android shows its system dialogs; iOS has only inline pickers, which go in a sheet.
 */
export default function DateTimeDialog({
  isVisible,
  title,
  onClose,
  onHidden,
  ...stepsProps
}) {
  if (Platform.OS === 'android') {
    const handleClose = () => {
      onClose();
      onHidden?.();
    };
    return (
      isVisible && (
        <PickerSteps isSystemDialog onClose={handleClose} {...stepsProps} />
      )
    );
  }
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      onHidden={onHidden}>
      <PickerSteps onClose={onClose} {...stepsProps} />
    </Sheet>
  );
}

function PickerSteps({
  mode,
  value,
  minimumDate,
  isSystemDialog = false,
  onConfirm,
  onClose,
}) {
  const {t} = useTranslation();
  const theme = useTheme();
  const {DateTimePicker, device} = usePlatform();
  const [date, setDate] = useState(value);
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[mode][stepIndex];
  const isLastStep = stepIndex === STEPS[mode].length - 1;

  function completeStep(pickedDate) {
    if (isLastStep) {
      onConfirm(pickedDate);
      onClose();
    } else {
      setDate(pickedDate);
      setStepIndex(stepIndex + 1);
    }
  }

  const picker = (
    <DateTimePicker
      key={step}
      mode={step}
      value={date}
      minimumDate={step === 'date' ? minimumDate : undefined}
      colorScheme={theme.colorScheme}
      is24Hour={device.getLocale().uses24HourClock}
      onChange={isSystemDialog ? completeStep : setDate}
      onDismiss={onClose}
    />
  );
  if (isSystemDialog) {
    return picker;
  }
  return (
    <Stack gap="md">
      <Stack align="center">{picker}</Stack>
      <Button
        label={isLastStep ? t('common.done') : t('common.continue')}
        onPress={() => completeStep(date)}
      />
    </Stack>
  );
}
