import {screen, waitFor} from '@testing-library/react-native';
import {addDays} from 'date-fns/addDays';
import {setHours} from 'date-fns/setHours';
import {startOfToday} from 'date-fns/startOfToday';
import {pressControl} from './actions';
import {renderApp} from './renderApp';
import {server} from './server';

export const getTime = (dayCount, hour) =>
  setHours(addDays(startOfToday(), dayCount), hour);

export const getHour = (dayCount, hour) => ({
  start: getTime(dayCount, hour),
  end: getTime(dayCount, hour + 1),
});

/** By default, today from 10:00 to 11:00. */
export function createEvent(user, fields) {
  const {timeZone} = Intl.DateTimeFormat().resolvedOptions();
  return server.requestApi(user, 'POST', '/events', {
    title: 'Quote review',
    timeZone,
    ...getHour(0, 10),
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
  const path = `/events?from=${getTime(0, 0).toISOString()}&to=${getTime(30, 0).toISOString()}`;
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

export const findEvent = (title = 'Quote review') =>
  screen.findByLabelText(new RegExp(`^${title}, `));

export const queryEvent = (title = 'Quote review') =>
  screen.queryByLabelText(new RegExp(`^${title}, `));
