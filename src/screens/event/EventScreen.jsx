import {useTranslation} from 'react-i18next';
import RsvpButtons from '../../components/calendar/RsvpButtons';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import HeaderButton from '../../components/ui/HeaderButton';
import QueryContent from '../../components/ui/QueryContent';
import Screen from '../../components/ui/Screen';
import Text from '../../components/ui/Text';
import {useEvent, useRespondToEvent} from '../../hooks/useCalendar';
import {useIsOnline} from '../../hooks/useIsOnline';
import DeleteEventButton from './DeleteEventButton';
import EventDetails from './EventDetails';

/** `route.params` is `{eventId, recurrenceId}`, and the `event` itself if the caller has it. */
export default function EventScreen({navigation, route}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const query = useEvent(route.params);
  const event = query.data;

  if (query.error?.status === 404) {
    return (
      <Screen header={<Header title={t('calendar.event.title')} />}>
        <EmptyState
          icon="calendar-remove-outline"
          title={t('calendar.event.missingTitle')}
          message={t('calendar.event.missingMessage')}
          action={{
            label: t('common.goBack'),
            onPress: () => navigation.goBack(),
          }}
        />
      </Screen>
    );
  }

  const actions = event?.canEdit && event.source !== 'outOfOffice' && (
    <>
      <HeaderButton
        icon="pencil-outline"
        label={t('calendar.editor.edit')}
        disabled={!isOnline}
        onPress={() => navigation.navigate('EventEditor', {event})}
      />
      <DeleteEventButton event={event} disabled={!isOnline} />
    </>
  );

  return (
    <Screen
      layout="cards"
      offlineMessage={t('calendar.offline')}
      header={<Header title={t('calendar.event.title')} actions={actions} />}
      footer={event?.rsvp && <RsvpBar event={event} />}>
      <QueryContent query={query} errorTitle={t('calendar.event.loadError')}>
        {() => <EventDetails event={event} />}
      </QueryContent>
    </Screen>
  );
}

/** An RSVP is for the whole series, unless the user was invited to single occurrences of it. */
function RsvpBar({event: {id, recurrence, recurrenceId, rsvp}}) {
  const {t} = useTranslation();
  const respondToEvent = useRespondToEvent();
  return (
    <>
      <Text variant="detail" weight="semibold">
        {t(
          recurrence
            ? 'calendar.rsvp.seriesQuestion'
            : 'calendar.rsvp.question',
        )}
      </Text>
      <RsvpButtons
        value={rsvp}
        mutation={respondToEvent}
        variables={{id, recurrenceId: recurrence ? null : recurrenceId}}
      />
    </>
  );
}
