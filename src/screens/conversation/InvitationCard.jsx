import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import DetailLine from '../../components/calendar/DetailLine';
import RsvpButtons from '../../components/calendar/RsvpButtons';
import Stack from '../../components/ui/Stack';
import Text from '../../components/ui/Text';
import TextButton from '../../components/ui/TextButton';
import {useRespondToInvitation} from '../../hooks/useCalendar';
import {useEventFormat} from '../../hooks/useEventFormat';
import {getColor, getRadius, getSpacing} from '../../theme';
import {getInterval} from '../../utils/events';
import InvitationStatus from './InvitationStatus';

/** The calendar part of a received message, in the device's time zone. */
export default function InvitationCard({messageId, invitation}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate, formatTitle, listTimeLines, formatRecurrence} =
    useEventFormat();
  const respondToInvitation = useRespondToInvitation();
  const {method, event, eventId, rsvp, canRespond} = invitation;
  const {recurrence, recurrenceId, location, organizer} = event;
  const {start} = getInterval(event);

  return (
    <Frame gap="md">
      <Stack horizontal gap="md" align="flex-start">
        <DateTile aria-hidden>
          <Text variant="tab" color="info">
            {formatDate(start, {month: 'short'}).toUpperCase()}
          </Text>
          <Text variant="heading" color="info">
            {start.getDate()}
          </Text>
        </DateTile>
        <Stack fill>
          <Text weight="semibold" numberOfLines={3}>
            {formatTitle(event)}
          </Text>
          <Text variant="detail" color="textSecondary">
            {listTimeLines(event).join('\n')}
          </Text>
        </Stack>
      </Stack>
      <DetailLine
        variant="detail"
        icon="repeat"
        text={recurrence && formatRecurrence(recurrence)}
      />
      <DetailLine variant="detail" icon="map-marker-outline" text={location} />
      <DetailLine
        variant="detail"
        icon="account-outline"
        text={
          method === 'REQUEST' && t('calendar.invitation.organizer', organizer)
        }
      />
      <InvitationStatus messageId={messageId} invitation={invitation} />
      {canRespond && (
        <RsvpButtons
          value={rsvp}
          mutation={respondToInvitation}
          variables={{messageId}}
        />
      )}
      {eventId && (
        <OpenButton
          label={t('calendar.invitation.open')}
          onPress={() => navigation.navigate('Event', {eventId, recurrenceId})}
        />
      )}
    </Frame>
  );
}

const Frame = styled(Stack)`
  padding: ${getSpacing('md')};
  border-radius: ${getRadius('card')};
  border-width: 1px;
  border-color: ${getColor('border')};
`;

const DateTile = styled.View`
  min-width: 52px;
  align-items: center;
  padding: ${getSpacing('sm')} ${getSpacing('xs')};
  border-radius: ${getRadius('control')};
  background-color: ${getColor('infoBackground')};
`;

const OpenButton = styled(TextButton)`
  margin: -${getSpacing('sm')} 0;
`;
