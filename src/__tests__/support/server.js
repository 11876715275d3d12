import {randomBytes} from 'node:crypto';
import {createServerClient} from '../../../dev/client/createServerClient.cjs';
import {forkDevServer} from '../../../dev/client/forkDevServer.cjs';

const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;

/** The real server that `renderApp` connects to. The files of one Jest worker use it in turn. */
export const server = createServerClient(
  JSON.parse(process.env.TEST_SERVER_ADDRESSES)[workerIndex],
);

/** Gives the calling test file its own server. Use it when tests advance the clock by more than seconds. */
export function isolateServer() {
  let serverProcess;
  beforeAll(async () => {
    serverProcess = await forkDevServer(['--temporary', '--no-seed']);
    Object.assign(server, createServerClient(serverProcess));
  });
  afterAll(() => serverProcess.stop());
}

export function createUniqueName(prefix) {
  return `${prefix}-${randomBytes(4).toString('hex')}`;
}
