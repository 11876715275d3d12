import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {isSameDay} from 'date-fns/isSameDay';
import {lightFormat} from 'date-fns/lightFormat';
import {TEST_TIME_ZONE} from '../../dev/client/testTime.cjs';
import {
  bookMeeting,
  enableBookingPage,
  listFreeSlots,
} from '../../dev/samples/booking';
import {fillFields, pressControl} from './support/actions';
import {createEvent, getHourInterval, getTimeOnDay} from './support/calendar';
import {pickDateTime} from './support/dateTime';
import {openBusinessItem} from './support/navigation';
import {renderApp} from './support/renderApp';
import {server} from './support/server';

async function renderHost(settings) {
  const owner = await server.createOwner();
  const page = await enableBookingPage(server, owner, {
    timezone: TEST_TIME_ZONE,
    ...settings,
  });
  return {owner, page, ...(await renderApp({user: owner}))};
}

async function openSettings(settings) {
  const result = await renderHost(settings);
  await openBusinessItem('Booking page');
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
  await createEvent(owner, getHourInterval(3, 10));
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
    .filter(({start}) => isSameDay(start, getTimeOnDay(3, 0)))
    .map(({start}) => lightFormat(start, 'HH:mm'));
  expect(startTimes.slice(0, 4)).toEqual(['09:00', '09:15', '09:30', '11:15']);
});

test('a day can have a second set of hours', async () => {
  const {owner} = await openSettings();
  await pressControl('Add hours on Monday');
  await pressControl('Monday, end 2');
  await pickDateTime(getTimeOnDay(0, 21), 'time');

  const {windows} = await saveSettings(owner);

  expect(windows).toContainEqual({weekday: 1, from: '18:00', to: '21:00'});
});

test('a day off is saved', async () => {
  const {owner} = await openSettings();
  await pressControl('Add a day off');

  await pickDateTime(getTimeOnDay(5, 12), 'date');

  expect((await saveSettings(owner)).daysOff).toEqual([
    lightFormat(getTimeOnDay(5, 12), 'yyyy-MM-dd'),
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

test('Share link passes the page’s URL to the share sheet', async () => {
  const {page, platform} = await openSettings();

  await pressControl('Share link');

  expect(platform.share.shareText).toHaveBeenCalledWith(
    expect.objectContaining({message: page.url}),
  );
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

describe('Upcoming bookings', () => {
  test('lists each guest with their time, soonest first', async () => {
    const {page} = await openSettings();
    await bookMeeting(server, page, {
      start: getTimeOnDay(2, 14),
      guestName: 'Elena Rossi',
    });
    await bookMeeting(server, page, {start: getTimeOnDay(1, 11)});

    await pressControl('Upcoming bookings');

    await waitFor(() =>
      expect(
        screen.queryAllByRole('button', {name: /Achebe|Rossi/}),
      ).toHaveLength(2),
    );
    const [firstRow, secondRow] = screen.getAllByRole('button', {
      name: /Achebe|Rossi/,
    });
    expect(firstRow).toHaveTextContent(/Sam Achebe.*Tomorrow, 11:00 – 12:00/);
    expect(secondRow).toHaveTextContent(/Elena Rossi.*Jun 11, 14:00 – 15:00/);
  });

  test('opens the event of a pressed booking', async () => {
    const {page} = await openSettings();
    await bookMeeting(server, page, {note: 'About the counter'});
    await pressControl('Upcoming bookings');

    await pressControl('Sam Achebe');

    expect(await screen.findByText('About the counter')).toBeOnTheScreen();
  });

  test('leads to the link when nothing is booked', async () => {
    await openSettings();
    await pressControl('Upcoming bookings');

    await pressControl('Get your link');

    expect(await screen.findByLabelText('Share link')).toBeOnTheScreen();
  });
});
