import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@firmpost/common/units';
import fc from 'fast-check';
import {computeSlots} from './computeSlots.js';

const PAGE = {
  timezone: 'America/New_York',
  durationMin: 60,
  bufferMin: 0,
  minNoticeHours: 0,
  daysOff: [],
  windows: [{weekday: 1, from: '09:00', to: '10:00'}],
};

function listStarts(now, settings) {
  const slots = computeSlots({
    page: {...PAGE, ...settings},
    busyTimes: [],
    now: new Date(now),
  });
  return slots.map(({start}) => start.toISOString().slice(0, 16));
}

test('a window keeps its clock time across a clock change', () => {
  const starts = listStarts('2027-10-25T14:30Z');

  assert.deepEqual(starts.slice(0, 2), [
    '2027-11-01T13:00',
    '2027-11-08T14:00',
  ]);
});

for (const expectedStart of ['2027-03-14T19:00', '2027-11-07T20:00']) {
  test(`the day of a clock change has one slot, at ${expectedStart}`, () => {
    const day = expectedStart.slice(0, 10);

    const starts = listStarts(day, {
      durationMin: 30,
      windows: [{weekday: 0, from: '15:00', to: '15:30'}],
    });

    assert.deepEqual(
      starts.filter(start => start.startsWith(day)),
      [expectedStart],
    );
  });
}

test('a window can end at midnight', () => {
  const [start] = listStarts('2027-01-04', {
    windows: [{weekday: 1, from: '23:00', to: '24:00'}],
  });

  assert.equal(start, '2027-01-05T04:00');
});

test('slots stay on the grid of their window when the notice ends between two', () => {
  const [start] = listStarts('2027-01-04T13:10Z', {
    durationMin: 45,
    minNoticeHours: 1,
    windows: [{weekday: 1, from: '09:00', to: '17:00'}],
  });

  assert.equal(start, '2027-01-04T14:45');
});

test('a day off has no slots', () => {
  const [start] = listStarts('2027-01-04', {daysOff: ['2027-01-04']});

  assert.equal(start, '2027-01-11T14:00');
});

test('slots end 60 days ahead', () => {
  assert.equal(listStarts('2027-01-04').at(-1), '2027-03-01T14:00');
});

const toClockTime = minuteCount =>
  [Math.floor(minuteCount / 60), minuteCount % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

function createInput({page, day, busyMinutes}) {
  const now = new Date(day);
  const addMinutes = minuteCount =>
    new Date(now.getTime() + minuteCount * MINUTE_MS);
  return {
    page,
    now,
    range: {to: new Date(now.getTime() + 5 * DAY_MS)},
    busyTimes: busyMinutes.map(([offset, length]) => ({
      start: addMinutes(offset),
      end: addMinutes(offset + length),
    })),
  };
}

function createDailyWindows(minuteCounts) {
  const bounds = minuteCounts.map(toClockTime).sort();
  return [0, 1, 2, 3, 4, 5, 6].flatMap(weekday =>
    [0, 2].map(index => ({
      weekday,
      from: bounds[index],
      to: bounds[index + 1],
    })),
  );
}

const inputArbitrary = fc
  .record({
    page: fc.record({
      timezone: fc.constantFrom(
        'Asia/Kolkata',
        'Australia/Lord_Howe',
        'America/New_York',
        'America/Santiago',
        'Pacific/Kiritimati',
      ),
      durationMin: fc.integer({min: 10, max: 120}),
      bufferMin: fc.integer({min: 0, max: 60}),
      minNoticeHours: fc.integer({min: 0, max: 48}),
      daysOff: fc.constant([]),
      // Clocks change in the first hours of a day, so half of the bounds are there.
      windows: fc
        .uniqueArray(fc.oneof(fc.nat(240), fc.nat(1440)), {
          minLength: 4,
          maxLength: 4,
        })
        .map(createDailyWindows),
    }),
    // Each is two days before a clock change in one of the zones.
    day: fc.constantFrom(
      '2027-03-12',
      '2027-04-02',
      '2027-09-03',
      '2027-10-01',
      '2027-11-05',
    ),
    busyMinutes: fc.array(fc.tuple(fc.nat(7200), fc.nat(240)), {maxLength: 8}),
  })
  .map(createInput);

function createWindowCheck({page: {timezone, windows}}) {
  const {format} = new Intl.DateTimeFormat('sv-SE', {
    timeZone: timezone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return ({start, end}) => {
    const [day, startTime] = format(start).split(' ');
    const [, lastTime] = format(end - 1).split(' ');
    return windows.some(
      ({weekday, from, to}) =>
        weekday === new Date(day).getUTCDay() &&
        [startTime, lastTime].every(time => time >= from && time < to),
    );
  };
}

const SLOT_CHECKS = {
  'lies in a window': createWindowCheck,
  'keeps the notice':
    ({page, now}) =>
    ({start}) =>
      start - now >= page.minNoticeHours * HOUR_MS,
  'keeps the buffer':
    ({page, busyTimes}) =>
    ({start, end}) =>
      busyTimes.every(
        busy =>
          Math.max(start - busy.end, busy.start - end) >=
          page.bufferMin * MINUTE_MS,
      ),
  'starts after the previous one ends':
    () =>
    ({start}, index, slots) =>
      index === 0 || start >= slots[index - 1].end,
};

for (const [description, createCheck] of Object.entries(SLOT_CHECKS)) {
  test(`every offered slot ${description}`, () => {
    const property = fc.property(inputArbitrary, input =>
      computeSlots(input).every(createCheck(input)),
    );

    fc.assert(property, {seed: 7, numRuns: 300});
  });
}
