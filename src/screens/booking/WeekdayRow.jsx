import {MAX_DAILY_WINDOW_COUNT} from '@firmpost/common/limits/booking';
import {findWindowError} from '@firmpost/common/schemas/booking';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import PickerButton from '../../components/calendar/PickerButton';
import FieldError from '../../components/ui/FieldError';
import IconButton from '../../components/ui/IconButton';
import {ROW_INSET} from '../../components/ui/RowGroup';
import Stack from '../../components/ui/Stack';
import Switch from '../../components/ui/Switch';
import Text from '../../components/ui/Text';
import {useEventFormat} from '../../hooks/useEventFormat';
import {getSize} from '../../theme';
import {changeWindowBound, createNextWindow, toPickerDate} from './windows';

/** The hours move below the day's name when the line is too narrow for both. */
export default function WeekdayRow({weekday, windows, onChange}) {
  const {t} = useTranslation();
  const {formatWeekday} = useEventFormat();
  const day = formatWeekday(weekday, 'long');
  const errorKey = findWindowError(windows);
  const addWindow = () =>
    onChange([...windows, createNextWindow(weekday, windows)]);

  function renderBound(window, index, bound) {
    return (
      <PickerButton
        mode="time"
        textVariant="detail"
        tone={errorKey && 'danger'}
        label={t(`booking.hours.${bound}`, {day, number: index + 1})}
        title={t(`booking.hours.pickerTitles.${bound}`, {day})}
        value={toPickerDate(window[bound])}
        onChange={date =>
          onChange(
            windows.map(other =>
              other === window ? changeWindowBound(window, bound, date) : other,
            ),
          )
        }
      />
    );
  }

  function renderWindow(window, index) {
    return (
      <Stack key={index} horizontal gap="xs">
        {renderBound(window, index, 'from')}
        <Text aria-hidden color="textSecondary">
          –
        </Text>
        {renderBound(window, index, 'to')}
        {index === 0 ? (
          <EndButton
            icon="plus"
            label={t('booking.hours.add', {day})}
            disabled={windows.length >= MAX_DAILY_WINDOW_COUNT}
            onPress={addWindow}
          />
        ) : (
          <EndButton
            icon="close"
            size={20}
            label={t('booking.hours.remove', {day, number: index + 1})}
            onPress={() => onChange(windows.filter(other => other !== window))}
          />
        )}
      </Stack>
    );
  }

  return (
    <Container>
      <Stack horizontal wrap align="flex-start">
        <DayToggle horizontal gap="sm">
          <Switch
            label={day}
            value={windows.length > 0}
            onValueChange={isOn => (isOn ? addWindow() : onChange([]))}
          />
          <DayName variant="row" weight="semibold">
            {formatWeekday(weekday, 'short')}
          </DayName>
        </DayToggle>
        <Hours>
          {windows.map(renderWindow)}
          {windows.length === 0 && (
            <Text variant="detail" color="textSecondary">
              {t('booking.hours.unavailable')}
            </Text>
          )}
        </Hours>
      </Stack>
      <FieldError message={errorKey && t(errorKey)} />
    </Container>
  );
}

const Container = styled.View`
  padding: 4px 2px 4px ${ROW_INSET}px;
`;

const DayToggle = styled(Stack)`
  min-height: ${getSize('touchTarget')};
`;

const DayName = styled(Text)`
  min-width: 44px;
`;

const Hours = styled.View`
  flex-grow: 1;
  min-height: ${getSize('touchTarget')};
  justify-content: center;
`;

const EndButton = styled(IconButton)`
  margin-left: auto;
`;
