/** A server process whose relay never answers. It tells its parent when a delivery is in progress. */
import {TEMPORARY_SERVER_SETTINGS} from '../../../dev/harness/settings.js';
import {startDevServer} from '../../../dev/harness/startDevServer.js';

const [databaseUrl, advanceMs] = process.argv.slice(2);
const mailTransport = {
  sendMessage: () => new Promise(() => process.send('stalled')),
};

process.on('disconnect', () => process.exit());
const server = await startDevServer(
  {...TEMPORARY_SERVER_SETTINGS, DATABASE_URL: databaseUrl},
  {mailTransport},
);
await server.advanceClock(Number(advanceMs));
