import {MINUTE_MS} from '@firmpost/common/units';
import {screen} from '@testing-library/react-native';
import {pressControl} from './support/actions';
import {getTimeOnDay} from './support/calendar';
import {pickDateTime} from './support/dateTime';
import {
  composeMessage,
  expectServerSubjects,
  openConversation,
  openFolder,
} from './support/mail';
import {renderAppAsOwner} from './support/renderApp';
import {server} from './support/server';

async function scheduleAt(date) {
  await pressControl('Send later');
  await pressControl('Pick a date and time');
  await pickDateTime(date, 'datetime');
}

async function openScheduledMessage() {
  await composeMessage();
  await pressControl('Send later');
  await pressControl('Tomorrow afternoon');
  await screen.findByText(/^Scheduled: Tomorrow, 13:00/);
  await openFolder('Scheduled');
  await openConversation('Proposal');
}

test('Cancel send moves a scheduled message to Drafts', async () => {
  const {owner} = await renderAppAsOwner();
  await openScheduledMessage();

  await pressControl('Cancel send');

  await expectServerSubjects(owner, 'drafts', ['Proposal']);
});

test('Edit message reopens a scheduled message in Compose', async () => {
  await renderAppAsOwner();
  await openScheduledMessage();

  await pressControl('Edit message');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue(
    'Proposal',
  );
});

test('a time in the past is rejected, and Compose stays open', async () => {
  await renderAppAsOwner();
  await composeMessage();

  await scheduleAt(getTimeOnDay(0, 8));

  expect(
    await screen.findByText('That time has passed. Pick a later one.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Proposal');
});

test('a scheduled message is delivered at the picked time, and not before', async () => {
  await renderAppAsOwner();
  const recipient = await composeMessage();
  await scheduleAt(getTimeOnDay(0, 10));
  await screen.findByText(/^Scheduled: /);

  await server.advanceClock(57 * MINUTE_MS);
  const earlyMessages = await server.listExternalMessages(recipient);
  await server.advanceClock(3 * MINUTE_MS);

  expect(earlyMessages).toEqual([]);
  expect(await server.listExternalMessages(recipient)).toHaveLength(1);
});
