import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS} from '@firmpost/common/units';
import {createHost, listFreeHours} from '../../../test/support/booking.js';
import {
  deleteEvent,
  getNextWeeks,
  listEvents,
  listEventValues,
} from '../../../test/support/calendar.js';
import {putOutOfOffice} from '../../../test/support/outOfOffice.js';
import {startTestServer} from '../../../test/support/testServer.js';

const server = await startTestServer();

async function createAbsentHost(fields) {
  const host = await createHost(server);
  await putOutOfOffice(server, host, fields);
  return host;
}

test('a period closes booking from its first day to its last', async () => {
  const host = await createAbsentHost({firstOffset: 3, lastOffset: 4});

  const hoursByDay = await Promise.all(
    [2, 3, 4, 5].map(offset => listFreeHours(server, host, offset)),
  );

  assert.deepEqual(
    hoursByDay.map(hours => hours.length),
    [8, 0, 0, 8],
  );
});

test('changing the dates keeps one event in the calendar', async () => {
  const host = await createAbsentHost();

  const {body} = await putOutOfOffice(server, host, {firstOffset: 2});

  assert.deepEqual(await listEventValues(host, 'start', getNextWeeks(server)), [
    body.firstDay,
  ]);
});

test('deleting the period reopens booking', async () => {
  const host = await createAbsentHost();

  await host.client.delete('/out-of-office');

  assert.equal((await listFreeHours(server, host)).length, 8);
});

test('its event cannot be deleted in the calendar', async () => {
  const host = await createAbsentHost();
  const [event] = await listEvents(host, getNextWeeks(server));

  const {body} = await deleteEvent(host, event);

  assert.equal(body.code, 'out_of_office_event');
});

for (const [description, firstOffset, lastOffset] of [
  ['before the first', 3, 2],
  ['in the past', -3, -2],
]) {
  test(`a last day ${description} is rejected`, async () => {
    const owner = await server.createOwner();

    const {body} = await putOutOfOffice(server, owner, {
      firstOffset,
      lastOffset,
    });

    assert.deepEqual(Object.keys(body.fieldErrors), ['lastDay']);
  });
}

test('a removed teammate’s period does not block the colleague', async () => {
  const admin = await server.createOwner();
  const teammate = await server.createTeammate(admin);
  await putOutOfOffice(server, teammate);

  const {status} = await admin.client.delete(
    `/mailboxes/${teammate.mailboxId}?transferToMailboxId=${admin.mailboxId}`,
  );

  assert.equal(status, 204);
  assert.deepEqual(await listEvents(admin, getNextWeeks(server)), []);
});

test('a period ends by itself', async () => {
  const {client} = await createAbsentHost();

  await server.advanceClock(6 * DAY_MS);

  assert.deepEqual((await client.get('/out-of-office')).body, {enabled: false});
});

test('an extended period outlasts its former end', async () => {
  const host = await createAbsentHost();
  await putOutOfOffice(server, host, {lastOffset: 9});

  await server.advanceClock(6 * DAY_MS);

  assert.equal((await host.client.get('/out-of-office')).body.enabled, true);
});
