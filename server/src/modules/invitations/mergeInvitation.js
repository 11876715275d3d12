// What a scheduling message (RFC 5546) does to the stored copy of its event.
import {DEFAULT_REMINDER_MINUTES} from '@firmpost/common/limits/calendar';
import {
  findOccurrence,
  hasRecurrenceId,
  setOverride,
  updateComponents,
} from '../../recurrence/occurrences.js';
import {isSameTime} from '../../recurrence/wallTime.js';
import {buildEvent, setAttendeeRsvp} from '../calendar/index.js';

/** The stored series or occurrence that the message is about, or the series if that occurrence is unknown. */
export function getStoredComponent({recurrenceId}, storedEvent) {
  return (
    (recurrenceId && findOccurrence(storedEvent, recurrenceId)) || storedEvent
  );
}

/** A reply has one attendee, unless it was delegated. */
export function findRespondent({event, fromAddress}) {
  return (
    event.attendees.find(({address}) => address === fromAddress) ??
    event.attendees[0]
  );
}

/** Only attendees reply, and only to the organizer. No other message changes the organizer's copy. */
export function isApplicable(invitation, storedEvent) {
  if (!storedEvent) {
    return ['REQUEST', 'PUBLISH'].includes(invitation.method);
  }
  if (invitation.method !== 'REPLY') {
    return !storedEvent.isOrganizer;
  }
  const component = getStoredComponent(invitation, storedEvent);
  return (
    storedEvent.isOrganizer &&
    isSameTime(component.recurrenceId, invitation.recurrenceId) &&
    component.attendees.some(
      ({address}) => address === findRespondent(invitation)?.address,
    )
  );
}

export function isOlder(invitation, storedEvent) {
  return (
    invitation.sequence < getStoredComponent(invitation, storedEvent).sequence
  );
}

/** The organizer is read from the stored event, since a message can name any organizer. */
export function appliesAutomatically(invitation, storedEvent) {
  const author =
    invitation.method === 'REPLY'
      ? findRespondent(invitation)
      : storedEvent.organizer;
  return (
    invitation.isAuthenticated &&
    invitation.fromAddress === author?.address &&
    isApplicable(invitation, storedEvent) &&
    !isOlder(invitation, storedEvent)
  );
}

/** The sender never sets the reminder. A new time needs a new RSVP. */
function mergePersonalFields(incoming, stored, {method}) {
  const isUnmoved =
    stored &&
    !stored.isCanceled &&
    isSameTime(stored.start, incoming.start) &&
    isSameTime(stored.end, incoming.end);
  const defaultReminderMinutes = incoming.isAllDay
    ? null
    : DEFAULT_REMINDER_MINUTES;
  const initialRsvp = method === 'PUBLISH' ? null : 'pending';
  return {
    ...incoming,
    rsvp: isUnmoved ? stored.rsvp : initialRsvp,
    reminderMinutes: stored ? stored.reminderMinutes : defaultReminderMinutes,
    isFree: (stored ?? incoming).isFree,
    isCanceled: incoming.isCanceled || method === 'CANCEL',
  };
}

function mergeReply(invitation, storedEvent) {
  const getFields = component =>
    setAttendeeRsvp(component, findRespondent(invitation));
  const component = getStoredComponent(invitation, storedEvent);
  return invitation.recurrenceId
    ? setOverride(storedEvent, {...component, ...getFields(component)})
    : updateComponents(storedEvent, getFields);
}

/** Google and Outlook send a series without its overrides, so those that still fit it are kept. */
function mergeSeries(invitation, storedEvent) {
  if (invitation.method === 'CANCEL') {
    return {
      ...storedEvent,
      sequence: invitation.sequence,
      isCanceled: true,
      overrides: [],
    };
  }
  const series = {
    ...storedEvent,
    ...mergePersonalFields(invitation.event, storedEvent, invitation),
  };
  return {
    ...series,
    overrides: storedEvent.overrides.filter(({recurrenceId}) =>
      hasRecurrenceId(series, recurrenceId),
    ),
  };
}

function createSeries(invitation, calendar) {
  return buildEvent(calendar, {
    ...mergePersonalFields(invitation.event, null, invitation),
    isOrganizer: false,
    overrides: [],
  });
}

/** Returns the event as it is after the message. `storedEvent` is undefined if it is not in `calendar` yet. */
export function mergeInvitation(invitation, calendar, storedEvent) {
  const {method, event, deliveredTo} = invitation;
  if (method === 'REPLY') {
    return mergeReply(invitation, storedEvent);
  }
  let series = storedEvent ?? createSeries(invitation, calendar);
  if (storedEvent && !event.isPartial) {
    series = mergeSeries(invitation, storedEvent);
  }
  for (const override of event.overrides) {
    const storedOccurrence =
      storedEvent && findOccurrence(storedEvent, override.recurrenceId);
    series = setOverride(
      series,
      mergePersonalFields(override, storedOccurrence, invitation),
    );
  }
  return {
    ...series,
    invitedAddress: method === 'REQUEST' ? deliveredTo : series.invitedAddress,
  };
}
