import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import {screen, waitFor} from '@testing-library/react-native';
import {fillFields, fireLabeledEvent, pressControl} from './actions';
import {renderApp} from './renderApp';
import {createUniqueName, server} from './server';

export const SENDER_ADDRESS = 'jonas@weber.example';

export function createExternalAddress() {
  return `${createUniqueName('client')}@customer.example`;
}

/** Delivers a message to `user` over SMTP, and returns its `{messageId}`. */
export function receiveMessage(user, fields) {
  return server.sendInboundMessage({
    from: `Jonas Weber <${SENDER_ADDRESS}>`,
    to: user.address,
    envelope: {from: SENDER_ADDRESS, to: fields?.to ?? user.address},
    subject: 'Kitchen quote',
    text: 'Could we start in March?',
    ...fields,
  });
}

/** Renders the app for a new owner who has received `messages`, oldest first. */
export async function renderInbox(messages = [{}], {apiUrl} = {}) {
  const owner = await server.createOwner();
  for (const fields of messages) {
    await receiveMessage(owner, fields);
  }
  return {owner, ...(await renderApp({user: owner, apiUrl}))};
}

export async function listConversations(user, folder) {
  const {items} = await server.requestApi(
    user,
    'GET',
    `/messages?folder=${folder}`,
  );
  return items;
}

/** Waits until the server's `folder` holds exactly `expectedSubjects`, newest first. */
export function expectServerSubjects(user, folder, expectedSubjects) {
  return waitFor(async () => {
    const conversations = await listConversations(user, folder);
    expect(conversations.map(({subject}) => subject)).toEqual(expectedSubjects);
  });
}

const getRowPattern = subject => new RegExp(`(^|, )${subject}, `);

export const findRow = subject =>
  screen.findByLabelText(getRowPattern(subject));

export const queryRow = subject =>
  screen.queryByLabelText(getRowPattern(subject));

export function waitForRowRemoval(subject) {
  return waitFor(() => expect(queryRow(subject)).not.toBeOnTheScreen());
}

export function fireRowEvent(subject, eventName, ...eventData) {
  return fireLabeledEvent(getRowPattern(subject), eventName, ...eventData);
}

export function openConversation(subject = 'Kitchen quote') {
  return fireRowEvent(subject, 'press');
}

export function runRowAction(subject, actionName) {
  return fireRowEvent(subject, 'accessibilityAction', {
    nativeEvent: {actionName},
  });
}

export async function openFolder(name) {
  await pressControl(/choose a folder$/);
  await pressControl(name);
  await screen.findByLabelText(`${name}, choose a folder`);
}

/** Opens Compose, fills it in, and returns the recipient's address. */
export async function composeMessage(textsByLabel) {
  const fields = {
    To: createExternalAddress(),
    Subject: 'Proposal',
    Message: 'Here it is.',
    ...textsByLabel,
  };
  await pressControl('Compose');
  if (fields.Cc || fields.Bcc) {
    await pressControl('Cc Bcc');
  }
  await fillFields(fields);
  return fields.To;
}

/** Waits for the undo toast, lets its window pass, and returns the mail that reached `recipient`. */
export async function deliverPendingMessages(recipient) {
  await screen.findByText(/^Sending to /);
  await server.advanceClock(UNDO_WINDOW_MS);
  return server.listExternalMessages(recipient);
}

/** Presses Send, and returns the newest mail that then reaches `recipient`. */
export async function sendAndDeliver(recipient) {
  await pressControl('Send');
  const [message] = await deliverPendingMessages(recipient);
  return message;
}
