import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {pressControl} from './support/actions';
import {
  createEvent,
  expectServerEvents,
  getHourInterval,
  getTimeOnDay,
} from './support/calendar';
import {
  createExternalAddress,
  listConversations,
  openConversation,
} from './support/mail';
import {renderApp} from './support/renderApp';
import {server} from './support/server';

async function receiveInvitation() {
  const owner = await server.createOwner();
  const organizer = {name: 'Jonas Weber', address: createExternalAddress()};
  const receiveVersion = fields =>
    server.postConsole('/api/inbound-invitations', {
      from: organizer,
      to: owner.address,
      uid: 'site-visit',
      title: 'Site visit',
      start: getTimeOnDay(1, 14),
      ...fields,
    });
  await receiveVersion();
  return {owner, organizer, receiveVersion};
}

async function openMessage(user, subject = 'Invitation: Site visit') {
  await renderApp({user});
  await openConversation(subject);
}

test('the card shows the time in the device’s zone', async () => {
  const {owner} = await receiveInvitation();

  await openMessage(owner);

  expect(await screen.findByText(/day, .*14:00 – 15:00/s)).toBeOnTheScreen();
});

test('the card names a conflicting event', async () => {
  const {owner} = await receiveInvitation();
  await createEvent(owner, getHourInterval(1, 14));

  await openMessage(owner);

  expect(
    await screen.findByText('Clashes with Quote review'),
  ).toBeOnTheScreen();
});

test('Yes adds the event to the calendar', async () => {
  const {owner} = await receiveInvitation();
  await openMessage(owner);

  await pressControl('Yes');

  await expectServerEvents(owner, [{title: 'Site visit', rsvp: 'accepted'}]);
});

test('Yes sends the organizer an RSVP', async () => {
  const {owner, organizer} = await receiveInvitation();
  await openMessage(owner);

  await pressControl('Yes');

  await screen.findByText('Your answer was sent');
  expect(await server.listExternalMessages(organizer.address)).toMatchObject([
    {subject: 'Accepted: Site visit'},
  ]);
});

test('the card asks before an unauthenticated cancellation applies', async () => {
  const {owner, receiveVersion} = await receiveInvitation();
  const [{id}] = await listConversations(owner, 'inbox');
  await server.requestApi(owner, 'POST', `/messages/${id}/invitation/rsvp`, {
    rsvp: 'accepted',
  });
  await receiveVersion({method: 'CANCEL', sequence: 1, isAuthenticated: false});
  await openMessage(owner, 'Canceled: Site visit');

  await pressControl('Remove it anyway');

  await screen.findByText('Calendar updated');
  await expectServerEvents(owner, []);
});

test('a toast clears the RSVP buttons of an event', async () => {
  const {owner} = await receiveInvitation();
  await openMessage(owner);
  await pressControl('Maybe');
  await pressControl('Open in calendar');
  await screen.findByText('Going?');

  fireEvent(screen.getByTestId('screen-footer'), 'layout', {
    nativeEvent: {layout: {height: 300}},
  });

  await waitFor(() => {
    const {marginBottom} = StyleSheet.flatten(
      screen.getByTestId('toast').props.style,
    );
    expect(marginBottom).toBeGreaterThan(0);
  });
});
