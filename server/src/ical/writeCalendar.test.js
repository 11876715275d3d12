import assert from 'node:assert/strict';
import {test} from 'node:test';
import ICAL from 'ical.js';
import {buildEvent} from '../modules/calendar/index.js';
import {listRuleStarts} from '../recurrence/rules.js';
import {writeCalendar} from './writeCalendar.js';

process.env.TZ = 'America/Los_Angeles';

const START = new Date('2027-01-04T09:00:00Z');

for (const timeZone of [
  'America/New_York',
  'Europe/Berlin',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
]) {
  test(`a reader that uses only the VTIMEZONE gets a year of a daily series in ${timeZone} right`, () => {
    const event = buildEvent(
      {},
      {
        title: 'Stand-up',
        start: START,
        end: START,
        timeZone,
        rrule: 'FREQ=DAILY;COUNT=365',
      },
    );

    const calendar = ICAL.Component.fromString(
      writeCalendar(event, {method: 'REQUEST', now: START}),
    );

    const iterator = new ICAL.Event(
      calendar.getFirstSubcomponent('vevent'),
    ).iterator();
    assert.deepEqual(
      Array.from({length: 365}, () => iterator.next().toJSDate()),
      listRuleStarts(event, {from: START, to: new Date('2028-02-01')}),
    );
  });
}
