import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {forkDevServer} from '../../../../dev/client/forkDevServer.cjs';
import {createTemporaryDatabase} from '../../../../dev/harness/databases.js';
import {TEMPORARY_SERVER_SETTINGS} from '../../../../dev/harness/settings.js';
import {createHost, postBooking} from '../../../test/support/booking.js';
import {
  getFutureTime,
  getNextWeeks,
  listEvents,
} from '../../../test/support/calendar.js';
import {createHttpClient} from '../../../test/support/httpClient.js';
import {startServerOnDatabase} from '../../../test/support/testServer.js';

const REQUEST_COUNT = 50;

const database = await createTemporaryDatabase();
const server = await startServerOnDatabase(database.url);
const otherProcess = await forkDevServer(['--no-seed'], {
  ...TEMPORARY_SERVER_SETTINGS,
  DATABASE_URL: database.url,
});
const servers = [
  server,
  {...server, publicClient: createHttpClient(otherProcess.apiUrl)},
];
after(async () => {
  await Promise.all([otherProcess.stop(), server.stop()]);
  await database.drop();
});

for (const [description, hours] of [
  ['one slot', [10]],
  ['neighboring slots that conflict only by their buffer', [10, 11]],
]) {
  test(`of 50 simultaneous confirms in two processes for ${description}, one wins`, async () => {
    const host = await createHost(server, {bufferMin: 15});
    const starts = hours.map(hour => getFutureTime(server, 3, hour));

    const responses = await Promise.all(
      Array.from({length: REQUEST_COUNT}, (_, index) =>
        postBooking(servers[index % 2], host, {
          start: starts[index % starts.length],
        }),
      ),
    );

    assert.deepEqual(
      responses.map(({body}) => body.code ?? body.status).sort(),
      ['confirmed', ...Array(REQUEST_COUNT - 1).fill('slot_taken')],
    );
    assert.equal((await listEvents(host, getNextWeeks(server))).length, 1);
  });
}
