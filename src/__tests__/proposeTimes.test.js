import {screen} from '@testing-library/react-native';
import {
  bookMeeting,
  enableBookingPage,
  listProposalUrls,
} from '../../dev/samples/booking';
import {pressControl} from './support/actions';
import {
  composeMessage,
  openConversation,
  openFolder,
  sendAndDeliver,
} from './support/mail';
import {renderAppAsOwner} from './support/renderApp';
import {server} from './support/server';

test('a proposed time that the recipient books shows in the conversation', async () => {
  const {owner} = await renderAppAsOwner();
  const page = await enableBookingPage(server, owner);
  const recipient = await composeMessage();
  await pressControl('Propose times');
  await pressControl('12:00', 'checkbox');
  await pressControl('Add 1 time');
  await screen.findByLabelText(/^Remove .*\d:\d\d$/);
  const [url] = listProposalUrls(await sendAndDeliver(recipient));

  await bookMeeting(server, page, Object.fromEntries(url.searchParams));

  await openFolder('Sent');
  await openConversation('Proposal');
  expect(
    await screen.findByText('Sam Achebe booked a meeting'),
  ).toBeOnTheScreen();
});

test('with booking off, Propose times leads to its settings', async () => {
  await renderAppAsOwner();
  await pressControl('Compose');
  await pressControl('Propose times');

  await pressControl('Set up booking');

  expect(await screen.findByText('Taking bookings')).toBeOnTheScreen();
});
