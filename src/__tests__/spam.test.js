import {screen, waitFor} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {
  SENDER_ADDRESS,
  expectServerSubjects,
  findRow,
  openConversation,
  openFolder,
  receiveMessage,
  renderInbox,
} from './support/mail';
import {openSettingsItem} from './support/navigation';
import {server} from './support/server';

async function openSpamSettings() {
  const result = await renderInbox([]);
  await openSettingsItem(/^Spam/);
  return result;
}

test('acceptance check 10: a score of 6 lands in Spam, and Not spam moves it to Inbox', async () => {
  const {owner} = await renderInbox([{spamScore: 6}]);
  await openFolder('Spam');
  await openConversation();

  await pressControl('Not spam');

  await openFolder('Inbox');
  expect(await findRow('Kitchen quote')).toBeOnTheScreen();
  await expectServerSubjects(owner, 'inbox', ['Kitchen quote']);
});

test('Report spam moves the conversation to Spam', async () => {
  const {owner} = await renderInbox();
  await openConversation();

  await pressControl('More');
  await pressControl('Report spam');

  await expectServerSubjects(owner, 'spam', ['Kitchen quote']);
});

test('Block sender sends that sender’s next message to Spam', async () => {
  const {owner} = await renderInbox();
  await openConversation();
  await pressControl('More');
  await pressControl('Block sender');
  await pressControl('Block');
  await screen.findByText(`Blocked ${SENDER_ADDRESS}`);

  await receiveMessage(owner, {subject: 'Second try'});

  await expectServerSubjects(owner, 'spam', ['Second try']);
});

test('High sensitivity sends a score of 3 to Spam', async () => {
  const {owner} = await openSpamSettings();
  await pressControl('High', 'radio');
  await waitFor(async () =>
    expect(await server.requestApi(owner, 'GET', '/spam-settings')).toEqual({
      sensitivity: 'high',
    }),
  );

  await receiveMessage(owner, {spamScore: 3});

  await expectServerSubjects(owner, 'spam', ['Kitchen quote']);
});

test('an allowed sender’s high-scoring message reaches Inbox', async () => {
  const {owner} = await openSpamSettings();
  await pressControl('Allowed senders');
  await pressControl('Allow a sender');
  await fillFields({'Email address': ' Jonas@Weber.example '});
  await pressControl('Allow');
  await screen.findByText(`Allowed ${SENDER_ADDRESS}`);

  await receiveMessage(owner, {spamScore: 9});

  await expectServerSubjects(owner, 'inbox', ['Kitchen quote']);
});

test('a sender can be taken off the blocked list', async () => {
  const {owner} = await openSpamSettings();
  await server.requestApi(owner, 'POST', '/blocked-senders', {
    address: SENDER_ADDRESS,
  });
  await pressControl('Blocked senders');

  await pressControl(`Remove ${SENDER_ADDRESS}`);

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
