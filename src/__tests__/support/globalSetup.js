import {forkDevServer} from '../../../dev/client/forkDevServer.cjs';
import {TEST_TIME_ZONE} from '../../../dev/client/testTime.cjs';

/** Starts one server for each Jest worker, so that test files never use a server at the same time. */
export default async function startServers({maxWorkers}) {
  // The workers and the servers inherit it.
  process.env.TZ = TEST_TIME_ZONE;
  global.serverProcesses = await Promise.all(
    Array.from({length: maxWorkers}, () =>
      forkDevServer(['--temporary', '--no-seed']),
    ),
  );
  process.env.TEST_SERVER_ADDRESSES = JSON.stringify(global.serverProcesses);
}
