import {AppState} from 'react-native';
import {act, screen, waitFor} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {
  composeMessage,
  expectServerSubjects,
  findRow,
  listConversations,
  openConversation,
  openFolder,
  queryRow,
  receiveMessage,
  renderInbox,
  runRowAction,
  waitForRowRemoval,
} from './support/mail';
import {
  listCacheKeys,
  setAirplaneMode,
  waitForPrefetch,
} from './support/offline';
import {startProxy} from './support/proxy';
import {renderApp} from './support/renderApp';
import {server} from './support/server';

/** Runs the app until its cache is full, and closes it. */
async function fillCache(messages) {
  const {owner, platform, unmount} = await renderInbox(messages);
  await waitForPrefetch(platform);
  unmount();
  return {owner, platform};
}

async function restartOffline(messages) {
  const {owner, platform} = await fillCache(messages);
  setAirplaneMode(platform, true);
  return {owner, ...(await renderApp({platform}))};
}

async function restartWithSilentServer() {
  const {platform} = await fillCache();
  const proxy = await startProxy();
  proxy.setFault('holdRequest');
  await renderApp({platform, apiUrl: proxy.apiUrl});
}

test('a cold start shows the cached inbox before any request returns', async () => {
  await restartWithSilentServer();

  expect(await findRow('Kitchen quote')).toBeOnTheScreen();
});

test('opening a prefetched conversation waits on no request', async () => {
  await restartWithSilentServer();

  await openConversation();

  expect(await screen.findByTestId('message-body')).toHaveTextContent(
    'Could we start in March?',
  );
});

test('prefetching marks nothing as read', async () => {
  const {owner} = await fillCache();

  expect(await listConversations(owner, 'inbox')).toMatchObject([
    {unreadCount: 1},
  ]);
});

test('templates can be inserted offline', async () => {
  await restartOffline();
  await composeMessage({Subject: ''});

  await pressControl('Insert a template');
  await pressControl(/invoice/i);

  expect(screen.getByLabelText('Subject')).toHaveDisplayValue(/invoice/i);
});

test('the banner shows while the server is unreachable, and clears by itself', async () => {
  const proxy = await startProxy();
  await renderInbox([{}], proxy);
  await findRow('Kitchen quote');
  proxy.setFault('dropRequest');
  proxy.dropConnections();
  await screen.findByText('You’re offline.');

  proxy.clearFault();

  await waitFor(() =>
    expect(screen.queryByText('You’re offline.')).not.toBeOnTheScreen(),
  );
});

test('changes made offline are replayed in order', async () => {
  const {owner, platform} = await restartOffline();
  await runRowAction('Kitchen quote', 'star');
  await runRowAction('Kitchen quote', 'markRead');
  await runRowAction('Kitchen quote', 'archive');
  await openFolder('Archive');
  await runRowAction('Kitchen quote', 'trash');
  await waitForRowRemoval('Kitchen quote');

  setAirplaneMode(platform, false);

  await waitFor(async () =>
    expect(await listConversations(owner, 'trash')).toMatchObject([
      {isStarred: true, unreadCount: 0},
    ]),
  );
});

test('a draft written offline can be reopened after a restart', async () => {
  const {platform, unmount} = await restartOffline();
  await composeMessage({Message: 'Written on the train'});
  await pressControl('Close');
  await screen.findByText('Saved to Drafts');
  unmount();

  await renderApp({platform});
  await openFolder('Drafts');
  await openConversation('Proposal');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    'Written on the train',
  );
});

test('search falls back to cached bodies, and says so', async () => {
  await restartOffline([
    {
      subject: 'Shelves',
      text: `${'Long introduction. '.repeat(30)} Walnut, please.`,
    },
  ]);
  await pressControl('Search mail');

  await fillFields({Search: 'walnut'});

  expect(await findRow('Shelves')).toBeOnTheScreen();
  expect(
    screen.getByText(/Searching only the mail saved on this phone/),
  ).toBeOnTheScreen();
});

test('a form that needs the server is disabled offline, and says why', async () => {
  await restartOffline();
  await pressControl('Open settings');

  await pressControl(/password/i);

  expect(await screen.findByRole('button', {name: 'Save'})).toBeDisabled();
  expect(screen.getByText(/Changes here need a connection/)).toBeOnTheScreen();
});

test('returning to the foreground loads the mail that arrived meanwhile', async () => {
  AppState.addEventListener.mockClear();
  const proxy = await startProxy();
  proxy.setFault('dropRequest', /socket.io/);
  const {owner} = await renderInbox([{}], proxy);
  await findRow('Kitchen quote');
  await receiveMessage(owner, {subject: 'Site visit'});

  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      ['background', 'active'].forEach(state => listener(state)),
    ),
  );

  expect(await findRow('Site visit')).toBeOnTheScreen();
});

test('another user of the device never sees the first user’s cache', async () => {
  const {platform} = await fillCache();
  const proxy = await startProxy();
  proxy.setFault('rejectRequest', /GET \/messages/);

  await renderApp({
    user: await server.createOwner(),
    platform,
    apiUrl: proxy.apiUrl,
  });

  await screen.findByText('Couldn’t load your mail');
  expect(queryRow('Kitchen quote')).not.toBeOnTheScreen();
});

test('another app version’s cache is dropped', async () => {
  const {platform} = await fillCache();
  const proxy = await startProxy();
  proxy.setFault('rejectRequest', /GET \/messages/);
  platform.device.getAppVersion = () => '2.0.0 (2)';

  await renderApp({platform, apiUrl: proxy.apiUrl});

  expect(await screen.findByText('Couldn’t load your mail')).toBeOnTheScreen();
});

test('a corrupt cache is dropped, and the outbox is kept', async () => {
  const {owner, platform, unmount} = await restartOffline();
  await composeMessage();
  await pressControl('Send');
  await screen.findByText('Outbox');
  unmount();
  for (const key of await listCacheKeys(platform)) {
    await platform.storage.setItem(key, '{"state": {"da');
  }

  setAirplaneMode(platform, false);
  await renderApp({platform});

  expect(await findRow('Kitchen quote')).toBeOnTheScreen();
  await expectServerSubjects(owner, 'sent', ['Proposal']);
});

test('Try again recovers from a cached row that cannot be rendered', async () => {
  const {platform} = await fillCache();
  for (const key of await listCacheKeys(platform)) {
    const json = await platform.storage.getItem(key);
    await platform.storage.setItem(
      key,
      json.replaceAll('"displayNames"', '"otherField"'),
    );
  }
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  // A response would replace the cached row, possibly before its first render.
  const proxy = await startProxy();
  proxy.setFault('holdRequest', /GET \/messages/);
  await renderApp({platform, apiUrl: proxy.apiUrl});
  await screen.findByText(/^Your mail is safe/);
  proxy.clearFault();

  await pressControl('Try again');

  expect(await findRow('Kitchen quote')).toBeOnTheScreen();
});
