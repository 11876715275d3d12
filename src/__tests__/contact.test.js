import {screen} from '@testing-library/react-native';
import {pressControl} from './support/actions';
import {createEvent, getHour} from './support/calendar';
import {SENDER_ADDRESS, openConversation, renderInbox} from './support/mail';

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
  await createEvent(owner, {...getHour(2, 10), attendees: [SENDER_ADDRESS]});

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
