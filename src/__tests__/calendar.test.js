import {act, screen, waitFor} from '@testing-library/react-native';
import {addMonths} from 'date-fns/addMonths';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {createFakeFile, readFakeFile} from '../../dev/fakes/app/jest/fakeFiles';
import {pressControl} from './support/actions';
import {
  expectServerEvents,
  findEvent,
  getHourInterval,
  getTimeOnDay,
  openEvent,
  queryEvent,
  renderCalendar,
  renderOwnCalendar,
} from './support/calendar';
import {pickDateTime} from './support/dateTime';
import {listCacheKeys, setAirplaneMode} from './support/offline';

async function jumpToDate(date) {
  await pressControl(/go to a date$/);
  await pickDateTime(date, 'date');
}

test('a swipe to the left shows the next day', async () => {
  await renderOwnCalendar([getHourInterval(1, 10)]);

  act(() =>
    fireGestureHandler(getByGestureTestId('period-swipe'), [
      {translationX: -20},
      {translationX: -120},
    ]),
  );

  expect(await findEvent()).toBeOnTheScreen();
  expect(screen.queryByTestId('now-line')).not.toBeOnTheScreen();
});

test('Today returns from a chosen date to the current-time line', async () => {
  await renderOwnCalendar([getHourInterval(200, 10)]);
  await jumpToDate(getTimeOnDay(200, 0));
  await findEvent();

  await pressControl('Go to today');

  expect(await screen.findByTestId('now-line')).toBeOnTheScreen();
  expect(queryEvent()).not.toBeOnTheScreen();
});

test('the month view lists the events of its selected day', async () => {
  await renderOwnCalendar([{location: 'Studio'}]);

  await pressControl('Month', 'tab');

  expect(await screen.findByLabelText(/, 1 event$/)).toBeSelected();
  expect(screen.getByText('Studio')).toBeOnTheScreen();
});

test('a month that was prefetched but never opened is readable offline after a restart', async () => {
  const start = addMonths(getTimeOnDay(0, 10), 2);
  const {platform, unmount} = await renderOwnCalendar([{start, end: start}]);
  await waitFor(async () =>
    expect(
      (await listCacheKeys(platform)).filter(key => key.includes('"calendar"')),
    ).toHaveLength(5),
  );
  unmount();
  setAirplaneMode(platform, true);
  await renderCalendar({platform});

  await jumpToDate(start);

  expect(await findEvent()).toBeOnTheScreen();
});

describe('offline', () => {
  async function renderOfflineCalendar() {
    const {platform} = await renderOwnCalendar([{}]);
    await findEvent();
    setAirplaneMode(platform, true);
  }

  test('the calendar says that it is read-only, in place of New event', async () => {
    await renderOfflineCalendar();

    expect(await screen.findByText(/read-only/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('New event')).not.toBeOnTheScreen();
  });

  test('an event opens with Edit disabled', async () => {
    await renderOfflineCalendar();

    await openEvent();

    expect(await screen.findByLabelText('Edit event')).toBeDisabled();
  });
});

describe('importing a file with one unreadable event', () => {
  const content = `BEGIN:VCALENDAR
BEGIN:VEVENT
SUMMARY:Fair
DTSTART:20260610T080000Z
END:VEVENT
BEGIN:VEVENT
SUMMARY:Someday
END:VEVENT
END:VCALENDAR`;

  async function importFile() {
    const {owner, platform} = await renderOwnCalendar();
    platform.documentPicker.pickDocuments.mockResolvedValue([
      createFakeFile({name: 'old.ics', content}),
    ]);
    await pressControl('Calendars');
    await pressControl('Import and export');
    await pressControl('Import a calendar file');
    return owner;
  }

  test('adds the other events', async () => {
    const owner = await importFile();

    await expectServerEvents(owner, [{title: 'Fair'}]);
  });

  test('names that event', async () => {
    await importFile();

    expect(await screen.findByText('Someday')).toBeOnTheScreen();
  });
});

test('an export is shared as a calendar file', async () => {
  const {platform} = await renderOwnCalendar([{}]);
  await pressControl('Calendars');
  await pressControl('Import and export');

  await pressControl('Export your calendar');

  await waitFor(() => expect(platform.share.shareFile).toHaveBeenCalled());
  expect(
    readFakeFile(platform.share.shareFile.mock.calls[0][0].uri).toString(),
  ).toContain('SUMMARY:Quote review');
});
