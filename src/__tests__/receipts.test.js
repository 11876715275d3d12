import {act, screen, waitFor} from '@testing-library/react-native';
import {createFakePlatform} from '../../dev/fakes/app/jest/createFakePlatform';
import {pressControl} from './support/actions';
import {
  composeMessage,
  openConversation,
  openFolder,
  queryRow,
  sendAndDeliver,
} from './support/mail';
import {renderApp} from './support/renderApp';
import {server} from './support/server';

async function sendTrackedMessage(platformOptions) {
  const platform = createFakePlatform(platformOptions);
  await renderApp({user: await server.createOwner(), platform});
  const recipient = await composeMessage();
  await pressControl('Read receipt', 'switch');
  const {id} = await sendAndDeliver(recipient);
  const loadPixel = () =>
    server.postConsole(`/api/external-messages/${id}/open`);
  return {push: platform.push, recipient, loadPixel};
}

test('acceptance check 4: loading the pixel shows a tick in Sent and raises a push', async () => {
  const {push, loadPixel} = await sendTrackedMessage();
  await openFolder('Sent');

  await loadPixel();

  await waitFor(() =>
    expect(queryRow('Proposal')).toHaveTextContent(/Opened$/),
  );
  await waitFor(() =>
    expect(push.displayedMessages).toMatchObject([{kind: 'receipt'}]),
  );
});

test('the sent message says who opened it and how often', async () => {
  const {recipient, loadPixel} = await sendTrackedMessage();
  await loadPixel();
  await loadPixel();

  await openFolder('Sent');
  await openConversation('Proposal');

  expect(
    await screen.findByText(`${recipient} opened it 2 times`),
  ).toBeOnTheScreen();
});

test('pressing a push opens its conversation', async () => {
  const {push, loadPixel} = await sendTrackedMessage();
  await loadPixel();
  await waitFor(() => expect(push.displayedMessages).toHaveLength(1));

  act(() => push.pressMessage(push.displayedMessages[0]));

  expect(
    await screen.findByRole('heading', {name: 'Proposal'}),
  ).toBeOnTheScreen();
});

test('the feed shows an open when the push permission is denied', async () => {
  const {push, recipient, loadPixel} = await sendTrackedMessage({
    pushPromptResult: 'denied',
  });
  await loadPixel();

  await pressControl('Notifications', 'tab');

  expect(
    await screen.findByLabelText(`New: ${recipient} opened your email`),
  ).toBeOnTheScreen();
  expect(push.displayedMessages).toEqual([]);
});

test('Mark all as read clears the tab’s badge', async () => {
  const {loadPixel} = await sendTrackedMessage();
  await loadPixel();
  await screen.findByHintText('1 new');
  await pressControl('Notifications', 'tab');

  await pressControl('Mark all as read');

  await waitFor(() =>
    expect(screen.queryByHintText('1 new')).not.toBeOnTheScreen(),
  );
});

test('the push permission is not requested until a feature needs it', async () => {
  const {platform} = await renderApp({user: await server.createOwner()});

  await composeMessage();

  expect(await platform.push.getPermission()).toBe('undetermined');
});
