import {forkDevServer} from '../../../dev/client/forkDevServer.cjs';

/** Starts one server for each Jest worker, so that test files never use a server at the same time. */
export default async function startServers({maxWorkers}) {
  global.serverProcesses = await Promise.all(
    Array.from({length: maxWorkers}, () =>
      forkDevServer(['--temporary', '--no-seed']),
    ),
  );
  process.env.TEST_SERVER_ADDRESSES = JSON.stringify(global.serverProcesses);
}
