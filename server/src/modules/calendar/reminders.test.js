import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@firmpost/common/units';
import {
  createEvent,
  deleteEvent,
  getFutureHour,
  getFutureTime,
  updateEvent,
} from '../../../test/support/calendar.js';
import {startTestServer, waitUntil} from '../../../test/support/testServer.js';
import {emitToMailbox} from '../../liveEvents.js';

const server = await startTestServer();

/** `listPushes` waits for a later live event, so that no earlier push is still on its way. */
async function createEventWithReminder(t, fields) {
  const owner = await server.createOwner();
  const {socket, changes} = await server.connectSocket(
    owner.session.accessToken,
  );
  t.after(() => socket.close());
  const pushes = [];
  socket.on('push', push => pushes.push(push));
  return {
    owner,
    event: await createEvent(owner, {
      ...getFutureHour(server, 2),
      reminderMinutes: 10,
      ...fields,
    }),
    async listPushes() {
      emitToMailbox(server.context, owner.mailboxId, {topic: 'sentinel'});
      await waitUntil(() => changes.some(({topic}) => topic === 'sentinel'));
      return pushes.map(({title, body}) => `${title}: ${body}`);
    },
  };
}

function advanceTo(time, offsetMs = 0) {
  return server.advanceClock(
    Date.parse(time) + offsetMs - server.context.clock.getCurrentTime() + 1000,
  );
}

test('a reminder is pushed at its time', async t => {
  const {event, listPushes} = await createEventWithReminder(t, {
    location: 'Studio',
  });

  await advanceTo(event.start, -10 * MINUTE_MS);

  assert.deepEqual(await listPushes(), [
    'Quote review: Starts in 10 minutes · Studio',
  ]);
});

test('a reminder months ahead is pushed once', async t => {
  const {event, listPushes} = await createEventWithReminder(
    t,
    getFutureHour(server, 100),
  );

  await advanceTo(event.start, -50 * DAY_MS);
  await advanceTo(event.start, -10 * MINUTE_MS);

  assert.equal((await listPushes()).length, 1);
});

test('each occurrence of a series gets a reminder', async t => {
  const {event, listPushes} = await createEventWithReminder(t, {
    recurrence: {frequency: 'daily', count: 2},
  });

  await advanceTo(event.start);
  await advanceTo(event.start, DAY_MS);

  assert.equal((await listPushes()).length, 2);
});

test('a moved event gets no reminder at its old time', async t => {
  const {owner, event, listPushes} = await createEventWithReminder(t);
  await updateEvent(owner, event, getFutureHour(server, 3));

  await advanceTo(event.start);

  assert.deepEqual(await listPushes(), []);
});

test('a deleted event gets no reminder', async t => {
  const {owner, event, listPushes} = await createEventWithReminder(t);
  await deleteEvent(owner, event);

  await advanceTo(event.start);

  assert.deepEqual(await listPushes(), []);
});

test('an event that ended during an outage gets no reminder', async t => {
  const {event, listPushes} = await createEventWithReminder(t);

  await advanceTo(event.end, HOUR_MS);

  assert.deepEqual(await listPushes(), []);
});

test('an all-day reminder counts back from 09:00 in the event’s zone', async t => {
  const [start, end] = [3, 4].map(dayCount =>
    getFutureTime(server, dayCount).slice(0, 10),
  );
  const {listPushes} = await createEventWithReminder(t, {
    isAllDay: true,
    start,
    end,
    timeZone: 'Asia/Tokyo',
    reminderMinutes: 1440,
  });

  await advanceTo(`${start}T09:00+09:00`, -DAY_MS);

  assert.deepEqual(await listPushes(), ['Quote review: Starts tomorrow']);
});
