import {Linking} from 'react-native';
import {screen, waitFor} from '@testing-library/react-native';
import {readFakeFile} from '../../dev/fakes/app/jest/fakeFiles';
import {fillFields, pressControl} from './support/actions';
import {
  SENDER_ADDRESS,
  createExternalAddress,
  listConversations,
  openConversation,
  receiveMessage,
  renderInbox,
  sendAndDeliver,
} from './support/mail';

const ATTACHMENT = {filename: 'plan.txt', content: 'Floor plan'};

async function openMessage(fields = {}) {
  const result = await renderInbox([fields]);
  await openConversation();
  await screen.findByTestId('message-body');
  return result;
}

const getBodyProps = () => screen.getByTestId('message-body').props;

test('opening a conversation shows its body', async () => {
  await openMessage({html: '<p>Looks <b>good</b> to us.</p>'});

  expect(screen.getByTestId('message-body')).toHaveTextContent(
    'Looks good to us.',
  );
});

test('opening a conversation marks it as read', async () => {
  const {owner} = await openMessage();

  await waitFor(async () =>
    expect(await listConversations(owner, 'inbox')).toMatchObject([
      {unreadCount: 0},
    ]),
  );
});

test('Mark as unread returns to the list with the conversation unread', async () => {
  await openMessage();

  await pressControl('More');
  await pressControl('Mark as unread');

  expect(
    await screen.findByLabelText(/^Unread, Jonas Weber/),
  ).toBeOnTheScreen();
});

test('an older message stays collapsed until it is pressed', async () => {
  const messageId = '<first@weber.example>';
  const {owner} = await openMessage({messageId, text: 'First question'});
  await pressControl('Back');
  await waitFor(async () =>
    expect(await listConversations(owner, 'inbox')).toMatchObject([
      {unreadCount: 0},
    ]),
  );
  await receiveMessage(owner, {inReplyTo: messageId, text: 'Second question'});
  await screen.findByText('Second question');
  await openConversation();

  await pressControl('Jonas Weber, First question');

  expect(screen.getAllByTestId('message-body')).toHaveLength(2);
});

test('pressing the sender shows the full addresses', async () => {
  await openMessage({cc: 'Tom <tom@weber.example>'});

  await pressControl('Jonas Weber, show addresses');

  expect(screen.getByText('tom@weber.example')).toBeOnTheScreen();
});

test('a remote image is in the document only after Show', async () => {
  const imageUrl = 'https://images.example/banner.png';
  await openMessage({html: `<p>News</p><img src="${imageUrl}">`});
  const initialHtml = getBodyProps().source.html;

  await pressControl('Show');

  expect(initialHtml).not.toContain(imageUrl);
  await waitFor(() => expect(getBodyProps().source.html).toContain(imageUrl));
});

test('a link opens in the system browser instead of the WebView', async () => {
  Linking.openURL.mockResolvedValueOnce();
  await openMessage();

  const isLoadAllowed = getBodyProps().onShouldStartLoadWithRequest({
    url: 'https://weber.example/',
  });

  expect(isLoadAllowed).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith('https://weber.example/');
});

test('a reply goes to the Reply-To address and quotes the message', async () => {
  const replyTo = createExternalAddress();
  await openMessage({replyTo, text: 'Could we start in March?'});
  await pressControl('Reply');
  await fillFields({Message: 'March works.'});

  const reply = await sendAndDeliver(replyTo);

  expect(reply).toMatchObject({
    recipients: [replyTo],
    text: expect.stringMatching(/March works\..*> Could we start in March\?/s),
  });
});

test('Reply all reaches the other recipients and not oneself', async () => {
  const cc = createExternalAddress();
  await openMessage({cc});
  await pressControl('Reply all');

  const reply = await sendAndDeliver(cc);

  expect(reply.recipients.sort()).toEqual([cc, SENDER_ADDRESS]);
});

test('Forward sends the attachments along', async () => {
  const recipient = createExternalAddress();
  await openMessage({attachments: [ATTACHMENT]});
  await pressControl('Forward');
  await fillFields({To: recipient});

  const message = await sendAndDeliver(recipient);

  expect(message.attachments).toMatchObject([{filename: 'plan.txt'}]);
});

test('an attachment opens in the device’s viewer with its bytes', async () => {
  const {platform} = await openMessage({attachments: [ATTACHMENT]});

  await pressControl('Open plan.txt');

  await waitFor(() =>
    expect(platform.documentViewer.openFile).toHaveBeenCalled(),
  );
  const [file] = platform.documentViewer.openFile.mock.lastCall;
  expect(readFakeFile(file.uri).toString()).toBe(ATTACHMENT.content);
});

test('an attachment can be shared', async () => {
  const {platform} = await openMessage({attachments: [ATTACHMENT]});

  await pressControl('Share plan.txt');

  await waitFor(() =>
    expect(platform.share.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({name: 'plan.txt'}),
    ),
  );
});

test('an infected attachment shows a notice and cannot be opened', async () => {
  await openMessage({
    attachments: [{filename: 'photos.zip', isInfected: true}],
  });

  expect(await screen.findByText('photos.zip was blocked')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Open photos.zip')).not.toBeOnTheScreen();
});
