import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {RSVP_TAGS} from '../../components/calendar/rsvpTags';
import RowGroup from '../../components/ui/RowGroup';
import Tag from '../../components/ui/Tag';
import AttendeeRow from './AttendeeRow';

export default function AttendeeList({event: {organizer, attendees}}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openContact = ({address, name}) =>
    navigation.push('Contact', {address, name});
  const guests = attendees.filter(
    ({address}) => address !== organizer?.address,
  );
  return (
    <RowGroup title={t('calendar.event.guestCount', {count: guests.length})}>
      {organizer && (
        <AttendeeRow
          attendee={organizer}
          onPress={() => openContact(organizer)}
          trailing={<Tag tone="info" label={t('calendar.event.organizer')} />}
        />
      )}
      {guests.map(guest => (
        <AttendeeRow
          key={guest.address}
          attendee={guest}
          onPress={() => openContact(guest)}
          trailing={
            <Tag
              {...RSVP_TAGS[guest.rsvp]}
              label={t(`calendar.rsvp.states.${guest.rsvp}`)}
            />
          }
        />
      ))}
    </RowGroup>
  );
}
