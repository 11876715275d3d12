import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'styled-components/native';
import {useEventFormat} from '../../hooks/useEventFormat';
import {getEventColors} from '../../utils/events';
import {getFirstName} from '../../utils/names';

/** What a block, a bar and an agenda row share: texts, colors, and the props that open the event. */
export function useEventItem(listedEvent) {
  const {t} = useTranslation();
  const theme = useTheme();
  const navigation = useNavigation();
  const {formatTitle, listTimeLines} = useEventFormat();
  const {
    calendar,
    id: eventId,
    recurrenceId,
    source,
    location,
    rsvp,
  } = listedEvent;
  const title = formatTitle(listedEvent);
  const ownDetail = source === 'booking' ? t('calendar.booked') : location;
  const detail =
    calendar.access === 'owner'
      ? ownDetail
      : t('calendar.ownersCalendar', {name: getFirstName(calendar.ownerName)});

  // Route params must be serializable, which `interval` is not.
  const openEvent = () =>
    navigation.navigate('Event', {
      eventId,
      recurrenceId,
      event: {...listedEvent, interval: undefined},
    });

  return {
    title,
    detail,
    colors: getEventColors(theme, listedEvent),
    titleStyle: rsvp === 'declined' && {textDecorationLine: 'line-through'},
    touchableProps: {
      label: [title, ...listTimeLines(listedEvent)].join(', '),
      accessibilityHint: [detail, rsvp && t(`calendar.rsvp.states.${rsvp}`)]
        .filter(Boolean)
        .join(', '),
      onPress: openEvent,
    },
  };
}
