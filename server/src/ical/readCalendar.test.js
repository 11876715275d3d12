import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createIcs} from '../../../dev/samples/invitations.js';
import {decodeCalendar, readCalendar} from './readCalendar.js';

// A reader that fell back to the server's zone would pass in UTC.
process.env.TZ = 'Pacific/Auckland';

const START_LINE = 'DTSTART:20270712T090000Z';

function readContent(content) {
  return readCalendar(decodeCalendar(Buffer.from(content)), {
    timeZone: 'Asia/Kolkata',
  });
}

function defineCustomZone(standardRule) {
  return `BEGIN:VTIMEZONE
TZID:Customized Time Zone
BEGIN:STANDARD
DTSTART:16010101T030000
TZOFFSETFROM:+0300
TZOFFSETTO:+0200
RRULE:FREQ=YEARLY;${standardRule}
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010101T030000
TZOFFSETFROM:+0200
TZOFFSETTO:+0300
RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3
END:DAYLIGHT
END:VTIMEZONE`.split('\n');
}

for (const [parameter, expectedTime] of [
  [';TZID=America/New_York', '13:00'],
  [';TZID=W. Europe Standard Time', '07:00'],
  [';TZID="(UTC-08:00) Pacific Time (US & Canada)"', '16:00'],
  [';TZID="(UTC) Dublin, Edinburgh, Lisbon, London"', '08:00'],
  [';TZID=Customized Time Zone', '06:00'],
  ['', '03:30'],
]) {
  test(`09:00 in July as DTSTART${parameter} is ${expectedTime} UTC`, async () => {
    const {events} = await readContent(
      createIcs(
        [[`DTSTART${parameter}:20270712T090000`]],
        defineCustomZone('BYDAY=-1SU;BYMONTH=10'),
      ),
    );

    assert.deepEqual(events[0].start, new Date(`2027-07-12T${expectedTime}Z`));
  });
}

for (const [lines, reason] of [
  [
    [START_LINE, 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30'],
    'recurrence_unsupported',
  ],
  [[START_LINE, 'RRULE:FREQ=MONTHLY;BYWEEKNO=53'], 'recurrence_unsupported'],
  [[START_LINE, 'RRULE:FREQ=SECONDLY'], 'recurrence_unsupported'],
  [[START_LINE, 'RRULE:FREQ=DAILY;COUNT=1000000000'], 'recurrence_unsupported'],
  [[START_LINE, 'DTEND:20270712T080000Z'], 'end_before_start'],
  [[START_LINE, 'text that was never folded'], 'malformed'],
  [['DTSTART:20270230T090000Z'], 'date_invalid'],
  [['DTSTART:2027-07-12'], 'date_invalid'],
  [['DTSTART;TZID=Office:20270712T090000'], 'time_zone_unknown'],
]) {
  test(`an event with ${lines.at(-1)} is listed as ${reason}`, async () => {
    const {events, problems} = await readContent(
      createIcs([['SUMMARY:Broken', ...lines], [START_LINE]]),
    );

    assert.deepEqual(
      [problems, events.length],
      [[{title: 'Broken', reason}], 1],
    );
  });
}

test('a VTIMEZONE with a 30 February rule is an unknown zone', async () => {
  const {problems} = await readContent(
    createIcs(
      [['DTSTART;TZID=Customized Time Zone:20270712T090000']],
      defineCustomZone('BYMONTH=2;BYMONTHDAY=30'),
    ),
  );

  assert.equal(problems[0].reason, 'time_zone_unknown');
});

test('a truncated file loses only its last event', async () => {
  const content = createIcs([[START_LINE], ['SUMMARY:Cut', START_LINE]]);

  const {events, problems} = await readContent(
    content.slice(0, content.lastIndexOf('END:VEVENT')),
  );

  assert.deepEqual(
    [events.length, problems],
    [1, [{title: 'Cut', reason: 'malformed'}]],
  );
});

test('a different event with a repeated UID is listed', async () => {
  const {problems} = await readContent(
    createIcs([
      ['UID:1', START_LINE],
      ['UID:1', 'SUMMARY:Other', START_LINE],
    ]),
  );

  assert.deepEqual(problems, [{title: 'Other', reason: 'duplicate_uid'}]);
});

test('a fold inside a character is joined', async () => {
  const {events} = await readContent(
    Buffer.from(
      createIcs([['SUMMARY:Caf\xc3\r\n \xa9', START_LINE]]),
      'latin1',
    ),
  );

  assert.equal(events[0].title, 'Café');
});

test('Outlook’s all-day invitation, written as midnights in a zone, is a range of dates', async () => {
  const lines = [
    'DTSTART;TZID=Tokyo Standard Time:20270712T000000',
    'DTEND;TZID=Tokyo Standard Time:20270713T000000',
    'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
  ];

  const {
    events: [{isAllDay, start, end}],
  } = await readContent(createIcs([lines]));

  assert.deepEqual(
    [isAllDay, start, end],
    [true, new Date('2027-07-12'), new Date('2027-07-13')],
  );
});
