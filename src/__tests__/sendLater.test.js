import {MINUTE_MS} from '@firmpost/common/units';
import {screen} from '@testing-library/react-native';
import {pressControl} from './support/actions';
import {pickDateTime} from './support/dateTime';
import {
  composeMessage,
  expectServerSubjects,
  openConversation,
  openFolder,
} from './support/mail';
import {renderAppAsOwner} from './support/renderApp';
import {isolateServer, server} from './support/server';

isolateServer();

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

  await scheduleAt(new Date(Date.now() - MINUTE_MS));

  expect(
    await screen.findByText('That time has passed. Pick a later one.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Proposal');
});

test('a scheduled message is delivered at the picked time, and not before', async () => {
  await renderAppAsOwner();
  const recipient = await composeMessage();
  await scheduleAt(new Date(Date.now() + 10 * MINUTE_MS));
  await screen.findByText(/^Scheduled: /);

  await server.advanceClock(9 * MINUTE_MS);
  const earlyMessages = await server.listExternalMessages(recipient);
  await server.advanceClock(MINUTE_MS);

  expect(earlyMessages).toEqual([]);
  expect(await server.listExternalMessages(recipient)).toHaveLength(1);
});
