import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import {screen} from '@testing-library/react-native';
import {fillFields, pressControl} from './support/actions';
import {
  composeMessage,
  createExternalAddress,
  openConversation,
  openFolder,
  sendAndDeliver,
} from './support/mail';
import {renderAppAsOwner} from './support/renderApp';
import {server} from './support/server';

test('acceptance check 3: Undo reopens Compose with the same content, and nothing is delivered', async () => {
  await renderAppAsOwner();
  const recipient = await composeMessage({
    Subject: 'Proposal',
    Message: 'Here it is.',
  });
  await pressControl('Send');

  await pressControl('Undo');

  expect(await screen.findByLabelText('Subject')).toHaveDisplayValue(
    'Proposal',
  );
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Here it is.');
  expect(screen.getByLabelText(recipient)).toBeOnTheScreen();
  await server.advanceClock(UNDO_WINDOW_MS);
  expect(await server.listExternalMessages(recipient)).toEqual([]);
});

test('a message that is sent again after Undo is delivered once, with its edit', async () => {
  await renderAppAsOwner();
  const recipient = await composeMessage();
  await pressControl('Send');
  await pressControl('Undo');
  await fillFields({Subject: 'Corrected proposal'});

  await sendAndDeliver(recipient);

  expect(await server.listExternalMessages(recipient)).toMatchObject([
    {subject: 'Corrected proposal'},
  ]);
});

test('the server delivers a message after the app has closed', async () => {
  const {unmount} = await renderAppAsOwner();
  const recipient = await composeMessage();
  await pressControl('Send');
  await screen.findByText(/^Sending to /);

  unmount();
  await server.advanceClock(UNDO_WINDOW_MS);

  expect(await server.listExternalMessages(recipient)).toHaveLength(1);
});

test('a late Undo says that the message has been sent', async () => {
  await renderAppAsOwner();
  await sendAndDeliver(await composeMessage());

  await pressControl('Undo');

  expect(await screen.findByText(/Too late to undo/)).toBeOnTheScreen();
});

test('a Bcc recipient gets the message without appearing in its header', async () => {
  await renderAppAsOwner();
  const bccAddress = createExternalAddress();
  await composeMessage({Bcc: bccAddress});

  const message = await sendAndDeliver(bccAddress);

  expect(message.header).not.toContain(bccAddress);
});

test.each([
  ['To', 'elena@', 'One of these addresses isn’t valid.'],
  ['To', '', 'Add at least one recipient.'],
  ['Subject', 'Quote\nBcc: x@y.example', /one line/i],
])(
  '%s of %j gets an error and keeps the text',
  async (label, text, expectedError) => {
    await renderAppAsOwner();
    await composeMessage({[label]: text});

    await pressControl('Send');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText(label).props.value).toBe(text);
  },
);

describe('when the relay rejects one recipient', () => {
  async function openFailedMessage() {
    await renderAppAsOwner();
    const rejectedAddress = createExternalAddress();
    await server.postConsole('/api/relay/reject', {
      address: rejectedAddress,
      responseCode: 554,
    });
    const acceptedAddress = await composeMessage({Cc: rejectedAddress});
    await sendAndDeliver(acceptedAddress);
    await openFolder('Sent');
    await openConversation('Proposal');
    return {acceptedAddress, rejectedAddress};
  }

  test('the sent message names that recipient', async () => {
    const {rejectedAddress} = await openFailedMessage();

    expect(await screen.findByText(/^Not delivered to/)).toHaveTextContent(
      `Not delivered to ${rejectedAddress}`,
    );
  });

  test('Edit and resend reopens the content for that recipient only', async () => {
    const {acceptedAddress, rejectedAddress} = await openFailedMessage();

    await pressControl('Edit and resend');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
      'Here it is.',
    );
    expect(screen.getByLabelText(rejectedAddress)).toBeOnTheScreen();
    expect(screen.queryByLabelText(acceptedAddress)).not.toBeOnTheScreen();
  });
});
