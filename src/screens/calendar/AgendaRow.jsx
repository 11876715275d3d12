import {addDays} from 'date-fns/addDays';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import ColorBar from '../../components/calendar/ColorBar';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import Touchable from '../../components/ui/Touchable';
import {usePlatform} from '../../context/PlatformContext';
import {useDateFormat} from '../../hooks/useDateFormat';
import {getSpacing} from '../../theme';
import {useEventItem} from './useEventItem';

/** An event with the part of its hours that falls on `day`. */
export default function AgendaRow({event, day}) {
  const {t} = useTranslation();
  const {formatTime} = useDateFormat();
  const {uses24HourClock} = usePlatform().device.getLocale();
  const {title, detail, colors, titleStyle, touchableProps} =
    useEventItem(event);
  const {start, end} = event.interval;
  const nextDay = addDays(day, 1);
  const fillsDay = start <= day && end >= nextDay;

  return (
    <Container {...touchableProps}>
      <Times $minWidth={uses24HourClock ? 46 : 66}>
        <Text variant="detail" weight="semibold">
          {fillsDay ? t('calendar.allDay') : formatTime(Math.max(start, day))}
        </Text>
        {!fillsDay && (
          <Text variant="caption" color="textSecondary">
            {formatTime(Math.min(end, nextDay))}
          </Text>
        )}
      </Times>
      <ColorBar $color={colors.text} />
      <Stack fill>
        <Text
          variant="row"
          weight="semibold"
          numberOfLines={2}
          style={titleStyle}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        )}
      </Stack>
    </Container>
  );
}

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${getSpacing('md')};
  padding: ${getSpacing('md')} 14px;
`;

const Times = styled.View`
  min-width: ${({$minWidth}) => $minWidth}px;
`;
