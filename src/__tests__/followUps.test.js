import {DAY_MS} from '@firmpost/common/units';
import {screen, waitFor} from '@testing-library/react-native';
import {pressControl} from './support/actions';
import {getTimeOnDay} from './support/calendar';
import {pickDateTime} from './support/dateTime';
import {
  composeMessage,
  findRow,
  openFolder,
  sendAndDeliver,
} from './support/mail';
import {renderAppAsOwner} from './support/renderApp';
import {server} from './support/server';

async function sendWithReminder(chooseTime = () => pressControl('In 1 day')) {
  const {owner, platform} = await renderAppAsOwner();
  const recipient = await composeMessage();
  await pressControl('Remind me');
  await chooseTime();
  await screen.findByLabelText(/^Remind me.+/);
  const externalMessage = await sendAndDeliver(recipient);
  return {owner, recipient, externalMessage, push: platform.push};
}

async function openDueReminder() {
  const result = await sendWithReminder();
  await server.advanceClock(DAY_MS);
  await pressControl('Notifications', 'tab');
  return result;
}

/** Signs in again, because advancing the clock expires the owner's first token. */
async function getFollowUp({email, password}) {
  const user = {
    session: await server.requestApi(null, 'POST', '/auth/login', {
      email,
      password,
    }),
  };
  const {items} = await server.requestApi(user, 'GET', '/messages?folder=sent');
  return (await server.requestApi(user, 'GET', `/messages/${items[0].id}`))
    .followUp;
}

test('acceptance check 5: a reply cancels the follow-up, and no reminder fires', async () => {
  const {owner, externalMessage} = await sendWithReminder();

  await server.postConsole(
    `/api/external-messages/${externalMessage.id}/reply`,
    {text: 'Agreed.'},
  );
  await server.advanceClock(DAY_MS);

  expect(await getFollowUp(owner)).toMatchObject({status: 'cancelled'});
  await pressControl('Notifications', 'tab');
  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});

test('acceptance check 6: with no reply, the reminder shows after the day has passed', async () => {
  const {recipient, push} = await openDueReminder();

  expect(
    await screen.findByLabelText(`New: No reply from ${recipient}`),
  ).toBeOnTheScreen();
  await waitFor(() =>
    expect(push.displayedMessages).toMatchObject([{kind: 'followup'}]),
  );
});

test('opening the reminder marks the follow-up as done', async () => {
  const {owner} = await openDueReminder();

  await pressControl(/No reply from/);

  await waitFor(async () =>
    expect(await getFollowUp(owner)).toMatchObject({status: 'done'}),
  );
});

test('Follow up opens a reply to the recipient', async () => {
  const {recipient} = await openDueReminder();

  await pressControl('Follow up');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue(
    'Re: Proposal',
  );
  expect(screen.getByLabelText(recipient)).toBeOnTheScreen();
});

test('Remind me later fires the reminder again', async () => {
  const {push} = await openDueReminder();
  await pressControl('Remind me later');
  await pressControl('Pick a date');
  await pickDateTime(getTimeOnDay(30, 0), 'date');
  await screen.findByText(/^Reminder: /);

  await server.advanceClock(30 * DAY_MS);

  await waitFor(() => expect(push.displayedMessages).toHaveLength(2));
});

test('a follow-up with a custom date is due at 09:00 on that day', async () => {
  const {owner} = await sendWithReminder(async () => {
    await pressControl('Pick a date');
    await pickDateTime(getTimeOnDay(90, 0), 'date');
  });

  expect(await getFollowUp(owner)).toMatchObject({
    dueAt: getTimeOnDay(90, 9).toISOString(),
  });
});

test('Waiting for reply lists a sent message that has a reminder', async () => {
  await sendWithReminder();
  await openFolder('Sent');

  await pressControl('Waiting for reply');

  expect(await findRow('Proposal')).toBeOnTheScreen();
});
