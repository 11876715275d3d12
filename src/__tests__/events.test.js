import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {addSeconds} from 'date-fns/addSeconds';
import {formatIsoDate} from '../utils/events';
import {fillFields, pressControl} from './support/actions';
import {
  createEvent,
  expectServerEvents,
  findEvent,
  getTime,
  renderOwnCalendar,
} from './support/calendar';
import {pickDateTime} from './support/dateTime';
import {createExternalAddress} from './support/mail';
import {isolateServer, server} from './support/server';

// A reminder needs a server whose clock no other file has advanced.
isolateServer();

const TWO_WEEKS = {recurrence: {frequency: 'weekly', count: 2}};

async function startEventAt14() {
  const result = await renderOwnCalendar();
  fireEvent.press(await screen.findByLabelText('New event, Today, 14:00'));
  await fillFields({Title: 'Site walk'});
  return result;
}

async function saveEvent() {
  await pressControl('Save');
  await screen.findByText('Event saved');
}

test('a tap on free time creates an event at that hour', async () => {
  const {owner} = await startEventAt14();

  await saveEvent();

  expect(await findEvent('Site walk')).toBeOnTheScreen();
  await expectServerEvents(owner, [
    {start: getTime(0, 14).toISOString(), end: getTime(0, 15).toISOString()},
  ]);
});

test('an end before the start shows its error and keeps the form', async () => {
  await startEventAt14();
  await pressControl('End time');

  await pickDateTime(getTime(0, 13), 'time');

  expect(
    await screen.findByText('The end can’t be before the start.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Site walk');
});

test('an all-day event is saved as dates', async () => {
  const {owner} = await startEventAt14();
  fireEvent(screen.getByLabelText('All day'), 'valueChange', true);

  await saveEvent();

  await expectServerEvents(owner, [
    {start: formatIsoDate(getTime(0, 0)), end: formatIsoDate(getTime(1, 0))},
  ]);
});

test('a weekly event repeats until the chosen date', async () => {
  const {owner} = await startEventAt14();
  await pressControl('Repeat');
  await pressControl('Every week');
  await pressControl('Stop repeating');
  await pressControl('On a date');
  await pickDateTime(getTime(7, 0), 'date');

  await saveEvent();

  await expectServerEvents(
    owner,
    [0, 7].map(dayCount => ({start: getTime(dayCount, 14).toISOString()})),
  );
});

test('a guest who is typed but not confirmed still gets the invitation', async () => {
  const address = createExternalAddress();
  await startEventAt14();
  await fillFields({Guests: address});

  await saveEvent();

  expect(await server.listExternalMessages(address)).toMatchObject([
    {subject: 'Invitation: Site walk'},
  ]);
});

test('a change to one occurrence leaves the rest of its series', async () => {
  const {owner} = await renderOwnCalendar([TWO_WEEKS]);
  fireEvent.press(await findEvent());
  await pressControl('Edit event');
  await fillFields({Title: 'Kickoff'});

  await pressControl('Save');
  await pressControl('This event');

  expect(await findEvent('Kickoff')).toBeOnTheScreen();
  await expectServerEvents(owner, [
    {title: 'Kickoff'},
    {title: 'Quote review'},
  ]);
});

test('deleting all events removes the series', async () => {
  const {owner} = await renderOwnCalendar([TWO_WEEKS]);
  fireEvent.press(await findEvent());

  await pressControl('Delete event');
  await pressControl('All events');

  await screen.findByText('Event deleted');
  await expectServerEvents(owner, []);
});

test('pressing a reminder’s push opens its event', async () => {
  const {owner, platform} = await renderOwnCalendar();
  await platform.push.requestPermission();
  const start = addSeconds(new Date(), 20);
  await createEvent(owner, {
    start,
    end: start,
    reminderMinutes: 0,
    notes: 'Bring samples',
  });
  await findEvent();
  await server.advanceClock(20_000);
  await waitFor(() => expect(platform.push.displayedMessages).toHaveLength(1));

  platform.push.pressMessage(platform.push.displayedMessages[0]);

  expect(await screen.findByText('Bring samples')).toBeOnTheScreen();
});
