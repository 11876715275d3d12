import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {after} from 'node:test';
import dns2 from 'dns2';
import {getDevSettings} from '../../../dev/harness/settings.js';
import {waitUntil} from '../../../dev/harness/waitUntil.js';
import {findFreePort} from './daemons.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const NXDOMAIN_CODE = 3;

/** Starts a name server on loopback that knows no name, and resolves to its address. */
async function startEmptyNameServer() {
  const nameServer = dns2.createUDPServer((request, sendResponse) => {
    const response = dns2.Packet.createResponseFromRequest(request);
    response.header.rcode = NXDOMAIN_CODE;
    sendResponse(response);
  });
  await nameServer.listen(0, '127.0.0.1');
  after(() => nameServer.close());
  return `127.0.0.1:${nameServer.address().port}`;
}

/**
 * Prepares `npm run server`, with its real adapters on the given loopback ports and a 512 MB heap.
 * `startProcess` can be called again after `killProcess`, and reuses the same ports.
 */
export async function createProductionServer({
  databaseUrl,
  relayPort,
  rspamdPort,
  clamdPort,
  settings,
}) {
  const httpPort = await findFreePort();
  const smtpPort = await findFreePort();
  const apiUrl = `http://127.0.0.1:${httpPort}`;
  const env = {
    ...process.env,
    ...(await getDevSettings()),
    NODE_OPTIONS: '--max-old-space-size=512',
    LOG_LEVEL: 'silent',
    DATABASE_URL: databaseUrl,
    HTTP_PORT: httpPort,
    SMTP_PORT: smtpPort,
    METRICS_PORT: 0,
    RELAY_URL: `smtp://127.0.0.1:${relayPort}`,
    RSPAMD_URL: `http://127.0.0.1:${rspamdPort}`,
    CLAMD_HOST: '127.0.0.1',
    CLAMD_PORT: clamdPort,
    DNS_SERVERS: await startEmptyNameServer(),
    ...settings,
  };
  let child;

  const isRunning = () => child?.exitCode === null && child.signalCode === null;
  const isHealthy = () =>
    fetch(`${apiUrl}/health`).then(
      response => response.ok,
      () => false,
    );

  async function startProcess() {
    child = spawn('npm', ['run', '--silent', 'server'], {
      env,
      cwd: ROOT_DIRECTORY,
      detached: true,
      stdio: ['ignore', 'inherit', 'inherit'],
    });
    await waitUntil(async () => !isRunning() || (await isHealthy()), 60_000);
  }

  /** Sends SIGKILL to the process group, which holds npm and the server. */
  async function killProcess() {
    if (isRunning()) {
      process.kill(-child.pid, 'SIGKILL');
      await once(child, 'exit');
    }
  }

  process.on('exit', killProcess);
  return {apiUrl, smtpPort, isRunning, startProcess, killProcess};
}
