import {HOUR_MS} from '@firmpost/common/units';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {formatIsoDate} from '../utils/events';
import {fillFields, fireLabeledEvent, pressControl} from './support/actions';
import {
  createEvent,
  expectServerEvents,
  findEvent,
  getTimeOnDay,
  openEvent,
  renderOwnCalendar,
} from './support/calendar';
import {pickDateTime} from './support/dateTime';
import {createExternalAddress} from './support/mail';
import {server} from './support/server';

const TWO_WEEKS = {recurrence: {frequency: 'weekly', count: 2}};

async function startEventAt14() {
  const result = await renderOwnCalendar();
  await fireLabeledEvent('New event, Today, 14:00', 'press');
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
    {
      start: getTimeOnDay(0, 14).toISOString(),
      end: getTimeOnDay(0, 15).toISOString(),
    },
  ]);
});

test('an end before the start shows its error and keeps the form', async () => {
  await startEventAt14();
  await pressControl('End time');

  await pickDateTime(getTimeOnDay(0, 13), 'time');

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
    {
      start: formatIsoDate(getTimeOnDay(0, 0)),
      end: formatIsoDate(getTimeOnDay(1, 0)),
    },
  ]);
});

test('a weekly event repeats until the chosen date', async () => {
  const {owner} = await startEventAt14();
  await pressControl('Repeat');
  await pressControl('Every week');
  await pressControl('Stop repeating');
  await pressControl('On a date');
  await pickDateTime(getTimeOnDay(7, 0), 'date');

  await saveEvent();

  await expectServerEvents(
    owner,
    [0, 7].map(dayCount => ({start: getTimeOnDay(dayCount, 14).toISOString()})),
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
  await openEvent();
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
  await openEvent();

  await pressControl('Delete event');
  await pressControl('All events');

  await screen.findByText('Event deleted');
  await expectServerEvents(owner, []);
});

test('pressing a reminder’s push opens its event', async () => {
  const {owner, platform} = await renderOwnCalendar();
  await platform.push.requestPermission();
  await createEvent(owner, {
    reminderMinutes: 0,
    notes: 'Bring samples',
  });
  await findEvent();
  await server.advanceClock(HOUR_MS);
  await waitFor(() => expect(platform.push.displayedMessages).toHaveLength(1));

  platform.push.pressMessage(platform.push.displayedMessages[0]);

  expect(await screen.findByText('Bring samples')).toBeOnTheScreen();
});
