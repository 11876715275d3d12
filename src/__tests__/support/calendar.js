import {screen, waitFor} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';
import {setHours} from 'date-fns/setHours';
import {startOfToday} from 'date-fns/startOfToday';
import {TEST_TIME_ZONE} from '../../../dev/client/testTime.cjs';
import {fireLabeledEvent, pressControl} from './actions';
import {renderApp} from './renderApp';
import {server} from './server';

/** The start of `hour` on the day that is `dayCount` days from today. */
export const getTimeOnDay = (dayCount, hour) =>
  setHours(addDays(startOfToday(), dayCount), hour);

export const getHourInterval = (dayCount, hour) => ({
  start: getTimeOnDay(dayCount, hour),
  end: getTimeOnDay(dayCount, hour + 1),
});

/** By default, today from 10:00 to 11:00. */
export function createEvent(user, fields) {
  return server.requestApi(user, 'POST', '/events', {
    title: 'Quote review',
    timeZone: TEST_TIME_ZONE,
    ...getHourInterval(0, 10),
    ...fields,
  });
}

export async function shareCalendar(owner, {mailboxId}, access) {
  const {items} = await server.requestApi(owner, 'GET', '/calendars');
  await server.requestApi(owner, 'PUT', `/calendars/${items[0].id}/shares`, {
    mailboxId,
    access,
  });
}

/** Waits until the occurrences that the server gives `user` for the next 30 days match `expectedEvents`. */
export function expectServerEvents(user, expectedEvents) {
  const path = `/events?from=${getTimeOnDay(0, 0).toISOString()}&to=${getTimeOnDay(30, 0).toISOString()}`;
  return waitFor(async () =>
    expect((await server.requestApi(user, 'GET', path)).items).toMatchObject(
      expectedEvents,
    ),
  );
}

/** Takes the options of `renderApp`, and opens the Calendar tab. */
export async function renderCalendar(options) {
  const result = await renderApp(options);
  await pressControl('Calendar', 'tab');
  await screen.findByLabelText('Go to today');
  return result;
}

/** Opens the calendar of a new owner who has `events`. */
export async function renderOwnCalendar(events = []) {
  const owner = await server.createOwner();
  for (const fields of events) {
    await createEvent(owner, fields);
  }
  return {owner, ...(await renderCalendar({user: owner}))};
}

const getEventPattern = (title = 'Quote review') => new RegExp(`^${title}, `);

export const findEvent = title =>
  screen.findByLabelText(getEventPattern(title));

export const queryEvent = title =>
  screen.queryByLabelText(getEventPattern(title));

export const openEvent = () => fireLabeledEvent(getEventPattern(), 'press');
