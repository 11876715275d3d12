import {getInterval} from '../../utils/events';
import {layOutBars, layOutBlocks} from './eventLayout';
import {listPeriodDays} from './periods';

const TUESDAY = new Date(2027, 0, 12);

/** `start` and `end` are local times in January 2027, such as `12T10:00`, or days. */
function createEvent([start, end]) {
  const times = {start: `2027-01-${start}`, end: `2027-01-${end}`};
  return {
    ...times,
    isAllDay: !start.includes('T'),
    interval: getInterval(times),
  };
}

test('overlapping events sit side by side, and an adjacent one has the full width', () => {
  const events = [
    ['12T10:00', '12T11:00'],
    ['12T10:30', '12T12:00'],
    ['12T12:00', '12T13:00'],
  ].map(createEvent);

  expect(layOutBlocks(events, TUESDAY)).toMatchObject([
    {lane: 0, laneCount: 2},
    {lane: 1, laneCount: 2},
    {lane: 0, laneCount: 1},
  ]);
});

test('an overnight event is cut at midnight', () => {
  const events = [
    ['11T22:00', '12T02:00'],
    ['12T23:00', '13T01:00'],
  ].map(createEvent);

  expect(layOutBlocks(events, TUESDAY)).toMatchObject([
    {start: 0, end: 120},
    {start: 1380, end: 1440},
  ]);
});

test('an event that ends at midnight is not on the next day', () => {
  expect(
    layOutBlocks([createEvent(['11T22:00', '12T00:00'])], TUESDAY),
  ).toEqual([]);
});

test('all-day and multi-day events are bars within the week', () => {
  const events = [
    ['09', '13'],
    ['12T09:00', '14T17:00'],
    ['18', '19'],
  ].map(createEvent);

  expect(layOutBars(events, listPeriodDays('week', TUESDAY, 1))).toMatchObject([
    {start: 0, end: 2, lane: 0},
    {start: 1, end: 4, lane: 1},
  ]);
});
