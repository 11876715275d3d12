import {screen, waitFor} from '@testing-library/react-native';
import {fireLabeledEvent, pressControl} from './support/actions';
import {
  createEvent,
  expectServerEvents,
  findEvent,
  openEvent,
  queryEvent,
  renderCalendar,
  shareCalendar,
} from './support/calendar';
import {server} from './support/server';

async function createTeam(access = null) {
  const owner = await server.createOwner();
  const teammate = await server.createTeammate(owner);
  const event = await createEvent(owner, {location: 'Studio'});
  await shareCalendar(owner, teammate, access);
  return {owner, teammate, event};
}

test('acceptance check 12: a teammate with view rights sees the events but cannot edit them', async () => {
  const {owner, teammate, event} = await createTeam();
  const {unmount} = await renderCalendar({user: owner});
  await pressControl('Calendars');
  await pressControl('Share with a teammate');
  await pressControl('Share with Tom Okafor');
  await expectServerEvents(teammate, [{title: 'Quote review'}]);
  unmount();

  await renderCalendar({user: teammate});
  await openEvent();

  expect(await screen.findByText(/but not change them/)).toBeOnTheScreen();
  expect(
    screen.queryByLabelText(/^(Edit|Delete) event$/),
  ).not.toBeOnTheScreen();
  await expect(
    server.requestApi(teammate, 'PUT', `/events/${event.id}`, event),
  ).rejects.toThrow('403');
});

test('the owner can change view rights to edit rights', async () => {
  const {owner, teammate} = await createTeam('view');
  await renderCalendar({user: owner});
  await pressControl('Calendars');

  await pressControl('Edit', 'tab');

  await expectServerEvents(teammate, [{canEdit: true}]);
});

test('the owner can stop sharing', async () => {
  const {owner, teammate} = await createTeam('edit');
  await renderCalendar({user: owner});
  await pressControl('Calendars');

  await pressControl('Stop sharing with Tom Okafor');

  await expectServerEvents(teammate, []);
});

test('a new event in a shared calendar appears live', async () => {
  const {owner, teammate} = await createTeam('view');
  await renderCalendar({user: teammate});
  await findEvent();

  await createEvent(owner, {title: 'Loft survey'});

  expect(await findEvent('Loft survey')).toBeOnTheScreen();
});

test('switching a layer off hides its events', async () => {
  const {teammate} = await createTeam('view');
  await renderCalendar({user: teammate});
  await findEvent();
  await pressControl('Calendars');

  await fireLabeledEvent('Show Maya Lind’s calendar', 'valueChange', false);

  await waitFor(() => expect(queryEvent()).not.toBeOnTheScreen());
});
