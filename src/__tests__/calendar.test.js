import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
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
  getHour,
  getTime,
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
  await renderOwnCalendar([getHour(1, 10)]);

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
  await renderOwnCalendar([getHour(200, 10)]);
  await jumpToDate(getTime(200, 0));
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
  const start = addMonths(getTime(0, 10), 2);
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

test('offline, the calendar is read-only and says so', async () => {
  const {platform} = await renderOwnCalendar([{}]);
  await findEvent();

  setAirplaneMode(platform, true);

  expect(await screen.findByText(/read-only/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('New event')).not.toBeOnTheScreen();
  fireEvent.press(await findEvent());
  expect(await screen.findByLabelText('Edit event')).toBeDisabled();
});

test('an imported file adds its events and lists what could not be read', async () => {
  const {owner, platform} = await renderOwnCalendar();
  const start = getTime(1, 10)
    .toISOString()
    .replace(/[-:]|\.000/g, '');
  const content = `BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Fair\nDTSTART:${start}\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Someday\nEND:VEVENT\nEND:VCALENDAR`;
  platform.documentPicker.pickDocuments.mockResolvedValue([
    createFakeFile({name: 'old.ics', content}),
  ]);
  await pressControl('Calendars');
  await pressControl('Import and export');

  await pressControl('Import a calendar file');

  expect(await screen.findByText('Someday')).toBeOnTheScreen();
  await expectServerEvents(owner, [{title: 'Fair'}]);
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
