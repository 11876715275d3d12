import {screen, waitFor} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {
  expectServerSubjects,
  findRow,
  fireRowEvent,
  listConversations,
  openFolder,
  queryRow,
  receiveMessage,
  renderInbox,
  runRowAction,
  waitForRowRemoval,
} from './support/mail';

const TWO_MESSAGES = [{subject: 'Invoice'}, {subject: 'Café drawings'}];

test('an empty inbox offers to write an email', async () => {
  await renderInbox([]);

  await pressControl('Write an email');

  expect(await screen.findByText('New message')).toBeOnTheScreen();
});

test('new mail appears as unread without a refresh', async () => {
  const {owner} = await renderInbox([]);
  await screen.findByText('You’re all caught up');

  await receiveMessage(owner, {subject: 'Site visit'});

  expect(
    await screen.findByLabelText(/^Unread, Jonas Weber, Site visit/),
  ).toBeOnTheScreen();
});

test.each([
  ['right', 'archive'],
  ['left', 'trash'],
])(
  'a swipe to the %s moves the conversation to %s',
  async (direction, expectedFolder) => {
    const {owner} = await renderInbox();

    await fireRowEvent('Kitchen quote', 'swipeableOpen', direction);

    await expectServerSubjects(owner, expectedFolder, ['Kitchen quote']);
  },
);

test('Undo returns an archived conversation to Inbox', async () => {
  const {owner} = await renderInbox();
  await runRowAction('Kitchen quote', 'archive');
  await expectServerSubjects(owner, 'inbox', []);

  await pressControl('Undo');

  expect(await findRow('Kitchen quote')).toBeOnTheScreen();
  await expectServerSubjects(owner, 'inbox', ['Kitchen quote']);
});

test('the Starred filter lists only starred conversations', async () => {
  await renderInbox(TWO_MESSAGES);
  await pressControl('Star Invoice');

  await pressControl('Starred');

  expect(await findRow('Invoice')).toBeOnTheScreen();
  expect(queryRow('Café drawings')).not.toBeOnTheScreen();
});

test('marking a conversation as read lowers the unread count', async () => {
  await renderInbox(TWO_MESSAGES);
  await screen.findByText('Unread 2');

  await runRowAction('Invoice', 'markRead');

  expect(await screen.findByText('Unread 1')).toBeOnTheScreen();
});

test('a bulk action applies to every selected conversation', async () => {
  const {owner} = await renderInbox([...TWO_MESSAGES, {subject: 'Order'}]);
  await fireRowEvent('Invoice', 'longPress');
  await fireRowEvent('Order', 'press');

  await pressControl('Archive');

  await expectServerSubjects(owner, 'archive', ['Order', 'Invoice']);
});

test('deleting from Trash removes the conversation after confirmation', async () => {
  const {owner} = await renderInbox();
  await runRowAction('Kitchen quote', 'trash');
  await expectServerSubjects(owner, 'trash', ['Kitchen quote']);
  await openFolder('Trash');

  await runRowAction('Kitchen quote', 'deleteForever');
  await pressControl('Delete');

  await expectServerSubjects(owner, 'trash', []);
});

test('Empty Trash removes everything in Trash', async () => {
  const {owner} = await renderInbox(TWO_MESSAGES);
  await runRowAction('Invoice', 'select');
  await pressControl('Select all');
  await pressControl('Delete');
  await waitFor(async () =>
    expect(await listConversations(owner, 'trash')).toHaveLength(2),
  );
  await openFolder('Trash');

  await pressControl('Empty Trash');
  await pressControl('Delete');

  expect(await screen.findByText('Trash is empty')).toBeOnTheScreen();
});

test('search matches a prefix as it is typed, ignoring case and accents', async () => {
  await renderInbox(TWO_MESSAGES);
  await pressControl('Search mail');
  await waitForRowRemoval('Invoice');

  await fillFields({Search: 'CAFE draw'});

  expect(await findRow('Café drawings')).toBeOnTheScreen();
  expect(queryRow('Invoice')).not.toBeOnTheScreen();
});

test('search says when nothing matches', async () => {
  await renderInbox();
  await pressControl('Search mail');

  await fillFields({Search: 'staircase'});

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});
