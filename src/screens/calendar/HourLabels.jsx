import styled from 'styled-components/native';
import Text from '../../components/ui/Text';
import {usePlatform} from '../../context/PlatformContext';
import {useDateFormat} from '../../hooks/useDateFormat';
import {GUTTER_WIDTH, HOURS, HOUR_HEIGHT} from './eventLayout';

export default function HourLabels() {
  const {formatDate, formatTime} = useDateFormat();
  const {uses24HourClock} = usePlatform().device.getLocale();

  function formatHour(hour) {
    // No zone changed its clocks on this date.
    const time = new Date(2024, 0, 15, hour);
    return uses24HourClock
      ? formatTime(time)
      : formatDate(time, {hour: 'numeric', hourCycle: 'h12'});
  }

  return (
    <Gutter aria-hidden>
      {HOURS.map(hour => (
        <Label
          key={hour}
          variant="tab"
          weight="regular"
          color="textSecondary"
          align="right"
          maxFontSizeMultiplier={1.15}>
          {formatHour(hour)}
        </Label>
      ))}
    </Gutter>
  );
}

const Gutter = styled.View`
  width: ${GUTTER_WIDTH}px;
  margin-top: -7px;
  padding-right: 7px;
`;

const Label = styled(Text)`
  height: ${HOUR_HEIGHT}px;
`;
