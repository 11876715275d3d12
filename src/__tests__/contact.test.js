import {screen} from '@testing-library/react-native';
import {enableBookingPage, listProposalUrls} from '../../dev/samples/booking';
import {pressControl} from './support/actions';
import {createEvent, getHourInterval, getTimeOnDay} from './support/calendar';
import {
  SENDER_ADDRESS,
  openConversation,
  renderInbox,
  sendAndDeliver,
} from './support/mail';
import {server} from './support/server';

async function openContact() {
  await openConversation();
  await pressControl('View contact: Jonas Weber');
}

test('pressing a sender shows the conversations, meetings and files with them', async () => {
  const {owner} = await renderInbox([
    {
      subject: 'Drawings',
      attachments: [{filename: 'Plan.pdf', content: '%PDF'}],
    },
    {},
  ]);
  await createEvent(owner, {
    ...getHourInterval(2, 10),
    attendees: [SENDER_ADDRESS],
  });

  await openContact();

  for (const name of ['Quote review', 'Drawings', 'Plan.pdf']) {
    expect(await screen.findByRole('button', {name})).toBeOnTheScreen();
  }
});

test('Write opens a message to that person', async () => {
  await renderInbox();
  await openContact();

  await pressControl('Write');

  await screen.findByText('New message');
  expect(screen.getByText('Jonas Weber')).toBeOnTheScreen();
});

test('Propose times sends that person the picked time', async () => {
  const {owner} = await renderInbox();
  await enableBookingPage(server, owner);
  await openContact();

  await pressControl('Propose times');
  await pressControl('12:00', 'checkbox');
  await pressControl('Add 1 time');

  const urls = listProposalUrls(await sendAndDeliver(SENDER_ADDRESS));
  expect(urls.map(url => url.searchParams.get('start'))).toEqual([
    getTimeOnDay(1, 12).toISOString(),
  ]);
});
