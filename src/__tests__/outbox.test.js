import {screen, waitFor} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {
  composeMessage,
  deliverPendingMessages,
  expectServerSubjects,
  renderInbox,
} from './support/mail';
import {openSettingsItem} from './support/navigation';
import {setAirplaneMode} from './support/offline';
import {PDF_FILE, attachFile} from './support/pickers';
import {startProxy} from './support/proxy';
import {renderApp} from './support/renderApp';
import {server} from './support/server';

async function renderOffline(proxy) {
  const result = await renderInbox([], proxy);
  await screen.findByText('You’re all caught up');
  setAirplaneMode(result.platform, true);
  return result;
}

async function queueMessage(textsByLabel, attach) {
  const recipient = await composeMessage(textsByLabel);
  await attach?.();
  await pressControl('Send');
  await screen.findByLabelText(
    `Not sent yet: ${textsByLabel?.Subject ?? 'Proposal'}`,
  );
  return recipient;
}

async function attachPdf(platform) {
  await attachFile(platform);
  await screen.findByText(PDF_FILE.name);
}

const waitForEmptyOutbox = () =>
  waitFor(() => expect(screen.queryByText('Outbox')).not.toBeOnTheScreen());

test('acceptance check 11: a message sent in airplane mode waits in the outbox, then is delivered', async () => {
  const {platform} = await renderOffline();
  const recipient = await queueMessage();
  expect(screen.getByText('Sends when you’re back online')).toBeOnTheScreen();

  setAirplaneMode(platform, false);

  expect(await deliverPendingMessages(recipient)).toMatchObject([
    {subject: 'Proposal'},
  ]);
});

test('a queued message and its attachment survive a restart', async () => {
  const {platform, unmount} = await renderOffline();
  const recipient = await queueMessage({}, () => attachPdf(platform));
  unmount();

  setAirplaneMode(platform, false);
  await renderApp({platform});

  expect(await deliverPendingMessages(recipient)).toMatchObject([
    {attachments: [{filename: PDF_FILE.name}]},
  ]);
});

test('the copy of an attachment is removed once its message is accepted', async () => {
  const {owner, platform} = await renderOffline();
  await queueMessage({}, () => attachPdf(platform));
  expect(platform.fileStore.countCopies(owner.userId)).toBe(1);

  setAirplaneMode(platform, false);

  await waitFor(() =>
    expect(platform.fileStore.countCopies(owner.userId)).toBe(0),
  );
});

test('queued messages go out in order', async () => {
  const {owner, platform} = await renderOffline();
  await queueMessage({Subject: 'First'});
  await queueMessage({Subject: 'Second'});

  setAirplaneMode(platform, false);

  await expectServerSubjects(owner, 'sent', ['Second', 'First']);
});

test('a queued message can be edited', async () => {
  const {platform} = await renderOffline();
  const recipient = await queueMessage();
  await pressControl('Not sent yet: Proposal');
  await pressControl('Edit');
  await fillFields({Subject: 'Better proposal'});
  await pressControl('Send');
  await screen.findByLabelText('Not sent yet: Better proposal');

  setAirplaneMode(platform, false);

  expect(await deliverPendingMessages(recipient)).toMatchObject([
    {subject: 'Better proposal'},
  ]);
});

async function discardQueuedMessage(subject) {
  await pressControl(`Not sent yet: ${subject}`);
  await pressControl('Discard');
  await pressControl('Discard message');
  await waitForEmptyOutbox();
}

test('a discarded message is never sent', async () => {
  const {owner, platform} = await renderOffline();
  await queueMessage({Subject: 'Discarded'});
  await discardQueuedMessage('Discarded');
  await queueMessage({Subject: 'Kept'});

  setAirplaneMode(platform, false);

  await expectServerSubjects(owner, 'sent', ['Kept']);
});

test('a discarded message is not sent when its request reaches the server late', async () => {
  const proxy = await startProxy();
  const {owner, platform} = await renderInbox([], proxy);
  const heldRequest = proxy.setFault('holdRequest', /messages\/send/);
  const recipient = await queueMessage({Subject: 'Discarded'});
  const {headers} = await heldRequest;
  setAirplaneMode(platform, true);
  proxy.clearFault();
  proxy.dropConnections();
  await discardQueuedMessage('Discarded');
  // Commands run in order, so the cancellation has arrived once this message has.
  await queueMessage({Subject: 'Kept'});
  setAirplaneMode(platform, false);
  await expectServerSubjects(owner, 'sent', ['Kept']);

  const response = await fetch(`${server.apiUrl}/messages/send`, {
    method: 'POST',
    headers: {
      authorization: headers.authorization,
      'content-type': headers['content-type'],
      'idempotency-key': headers['idempotency-key'],
    },
    body: JSON.stringify({to: [recipient], subject: 'Discarded'}),
  });

  expect(await response.json()).toMatchObject({code: 'send_canceled'});
});

test('a rejected message stays with its reason, and the next one goes out', async () => {
  const {owner, platform} = await renderOffline();
  await queueMessage({Subject: 'Rejected'}, () => attachPdf(platform));
  await queueMessage({Subject: 'Accepted'});
  await platform.fileStore.removeCopies(owner.userId, () => true);

  setAirplaneMode(platform, false);

  await expectServerSubjects(owner, 'sent', ['Accepted']);
  expect(screen.getByLabelText('Not sent yet: Rejected')).toHaveTextContent(
    /no longer on this phone/,
  );
});

test('Retry just as the connection returns gives one delivery, one Sent item and an empty outbox', async () => {
  const proxy = await startProxy();
  const {owner} = await renderInbox([], proxy);
  const failure = proxy.setFault('dropResponse', /messages\/send/);
  const recipient = await queueMessage();
  await failure;
  await pressControl('Not sent yet: Proposal');

  await pressControl('Retry');
  proxy.clearFault();
  proxy.dropConnections();

  expect(await deliverPendingMessages(recipient)).toHaveLength(1);
  await expectServerSubjects(owner, 'sent', ['Proposal']);
  await waitForEmptyOutbox();
});

test('signing out warns of unsent mail, and then wipes it', async () => {
  const {platform} = await renderOffline();
  await queueMessage();
  await openSettingsItem('Sign out');
  await screen.findByText('Sign out and lose unsent mail?');

  await pressControl('Sign out');

  await waitFor(async () =>
    expect(await platform.storage.getAllKeys()).toEqual([]),
  );
});

test('an expired session keeps unsent mail for that user’s next sign-in', async () => {
  const {owner, platform} = await renderOffline();
  const recipient = await queueMessage();
  await server.requestApi(owner, 'POST', '/auth/logout', {});
  setAirplaneMode(platform, false);

  await fillFields({Email: owner.email, Password: owner.password});
  await pressControl('Sign in');

  expect(await deliverPendingMessages(recipient)).toHaveLength(1);
});
