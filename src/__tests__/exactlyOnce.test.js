import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import {screen} from '@testing-library/react-native';
import {REQUEST_TIMEOUT_MS} from '../services/api';
import {pressControl} from './support/actions';
import {composeMessage, renderInbox} from './support/mail';
import {startProxy} from './support/proxy';
import {renderApp} from './support/renderApp';
import {server} from './support/server';

const FAULTS = [
  ['is dropped', 'dropRequest'],
  ['loses its response', 'dropResponse'],
  ['is answered after the timeout', 'holdResponse'],
];

/** Sends a message whose first request meets `faultName`. */
async function sendThroughFault(faultName) {
  const proxy = await startProxy();
  const app = await renderInbox([], proxy);
  const fault = proxy.setFault(faultName, /messages\/send/);
  const recipient = await composeMessage();
  await pressControl('Send');
  await fault;
  proxy.clearFault();
  return {...app, recipient};
}

async function countDeliveries(recipient) {
  await screen.findByText(
    /^(Sending|Sent) to /,
    {},
    {timeout: 3 * REQUEST_TIMEOUT_MS},
  );
  await server.advanceClock(UNDO_WINDOW_MS);
  return (await server.listExternalMessages(recipient)).length;
}

test.each(FAULTS)('a send that %s is delivered once', async (_, faultName) => {
  const {recipient} = await sendThroughFault(faultName);

  expect(await countDeliveries(recipient)).toBe(1);
});

test.each(FAULTS)(
  'a send that %s is delivered once after a restart',
  async (_, faultName) => {
    const {recipient, platform, unmount} = await sendThroughFault(faultName);

    unmount();
    await renderApp({platform});

    expect(await countDeliveries(recipient)).toBe(1);
  },
);
