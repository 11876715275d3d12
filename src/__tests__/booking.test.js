import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {isSameDay} from 'date-fns/isSameDay';
import {lightFormat} from 'date-fns/lightFormat';
import {
  bookMeeting,
  enableBookingPage,
  listFreeSlots,
} from '../../dev/samples/booking';
import {fillFields, pressControl} from './support/actions';
import {createEvent, getHour, getTime} from './support/calendar';
import {pickDateTime} from './support/dateTime';
import {renderApp} from './support/renderApp';
import {server} from './support/server';

const {timeZone} = Intl.DateTimeFormat().resolvedOptions();

async function renderHost(settings) {
  const owner = await server.createOwner();
  const page = await enableBookingPage(server, owner, {
    timezone: timeZone,
    ...settings,
  });
  return {owner, page, ...(await renderApp({user: owner}))};
}

async function openSettings(settings) {
  const result = await renderHost(settings);
  await pressControl('Business', 'tab');
  await pressControl('Booking page');
  await screen.findByText('Taking bookings');
  return result;
}

async function saveSettings(owner) {
  await pressControl('Save');
  await screen.findByText('Booking page saved');
  return server.requestApi(owner, 'GET', '/booking-page');
}

test('acceptance check 9: an event at 10:00–11:00 with a 15-minute buffer leaves no slot between 9:45 and 11:15', async () => {
  const {owner} = await openSettings({enabled: false, durationMin: 15});
  await createEvent(owner, getHour(3, 10));
  fireEvent(screen.getByLabelText('Taking bookings'), 'valueChange', true);
  await pressControl('Gap between meetings');
  await pressControl('15 min');
  await waitFor(() =>
    expect(
      screen.getByRole('button', {name: 'Gap between meetings'}),
    ).toHaveTextContent(/15 min/),
  );

  const slots = await listFreeSlots(server, await saveSettings(owner));

  const startTimes = slots
    .filter(({start}) => isSameDay(start, getTime(3, 0)))
    .map(({start}) => lightFormat(start, 'HH:mm'));
  expect(startTimes.slice(0, 4)).toEqual(['09:00', '09:15', '09:30', '11:15']);
});

test('a day can have a second set of hours', async () => {
  const {owner} = await openSettings();
  await pressControl('Add hours on Monday');
  await pressControl('Monday, end 2');
  await pickDateTime(getTime(0, 21), 'time');

  const {windows} = await saveSettings(owner);

  expect(windows).toContainEqual({weekday: 1, from: '18:00', to: '21:00'});
});

test('a day off is saved', async () => {
  const {owner} = await openSettings();
  await pressControl('Add a day off');

  await pickDateTime(getTime(5, 12), 'date');

  expect((await saveSettings(owner)).daysOff).toEqual([
    lightFormat(getTime(5, 12), 'yyyy-MM-dd'),
  ]);
});

test('the link name can be changed', async () => {
  const {owner, page} = await openSettings();

  await fillFields({'Link name': `${page.slug}-visits`});

  expect((await saveSettings(owner)).url).toBe(`${page.url}-visits`);
});

test('Copy link puts the page’s URL on the clipboard', async () => {
  const {page, platform} = await openSettings();

  await pressControl('Copy link');

  expect(platform.clipboard.setString).toHaveBeenCalledWith(page.url);
});

test('the time zone is found by its city', async () => {
  const {owner} = await openSettings();
  await pressControl('Time zone');
  await fillFields({'Search for a city or zone': 'lord howe'});
  await pressControl('Lord Howe', 'radio');

  const {timezone} = await saveSettings(owner);

  expect(timezone).toBe('Australia/Lord_Howe');
});

test('a booking shows under Bookings in Notifications, and opens its event', async () => {
  const {page} = await renderHost();
  await bookMeeting(server, page, {note: 'About the counter'});
  await pressControl('Notifications', 'tab');
  await pressControl('Bookings');

  await pressControl('New: Sam Achebe booked a meeting');

  expect(await screen.findByText('About the counter')).toBeOnTheScreen();
});
