import {randomBytes} from 'node:crypto';
import {createServerClient} from '../../../dev/client/createServerClient.cjs';

const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;

/** The real server that `renderApp` connects to. The files of one Jest worker use it in turn. */
export const server = createServerClient(
  JSON.parse(process.env.TEST_SERVER_ADDRESSES)[workerIndex],
);

export function createUniqueName(prefix) {
  return `${prefix}-${randomBytes(4).toString('hex')}`;
}
