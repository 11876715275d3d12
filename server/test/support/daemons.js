import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {chmod, mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {connect, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {waitUntil} from '../../../dev/harness/waitUntil.js';

/** Debian installs these services in /usr/sbin, which is not on an ordinary user's PATH. */
const ENVIRONMENT = {...process.env, PATH: `${process.env.PATH}:/usr/sbin`};
const START_TIMEOUT_MS = 60_000;

/** The lines of master.cf other than the listener. */
export const POSTFIX_SERVICES = `
  cleanup unix n - n - 0 cleanup
  qmgr unix n - n 300 1 qmgr
  rewrite unix - - n - - trivial-rewrite
  bounce unix - - n - 0 bounce
  defer unix - - n - 0 bounce
  proxymap unix - - n - - proxymap
  smtp unix - - n - - smtp
  lmtp unix - - n - - lmtp
  anvil unix - - n - 1 anvil
  scache unix - - n - 1 scache`;

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const {port} = listener.address();
  await once(listener.close(), 'close');
  return port;
}

async function isListening(port) {
  const socket = connect(port, '127.0.0.1');
  const [{status}] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return status === 'fulfilled';
}

/**
 * Writes `getFiles(directory, port)` and calls `launch(directory)`, which resolves to `stop`.
 * `removeDaemon` stops the daemon and deletes its directory.
 */
export async function startDaemon(name, getFiles, launch) {
  const directory = await mkdtemp(path.join(tmpdir(), `firmpost-${name}-`));
  const port = await findFreePort();
  await chmod(directory, 0o755);
  for (const [fileName, content] of Object.entries(getFiles(directory, port))) {
    await writeFile(
      path.join(directory, fileName),
      `${content.trim().replace(/^ +/gm, '')}\n`,
    );
  }
  const stop = await launch(directory);

  async function removeDaemon() {
    await stop();
    await rm(directory, {recursive: true, force: true});
  }

  try {
    await waitUntil(() => isListening(port), START_TIMEOUT_MS);
  } catch (error) {
    await removeDaemon();
    throw error;
  }
  return {directory, port, stop, removeDaemon};
}

export async function spawnDaemon(command, commandArguments) {
  const child = spawn(command, commandArguments, {
    env: ENVIRONMENT,
    stdio: 'ignore',
  });
  await once(child, 'spawn');
  const exit = once(child, 'exit');
  return () => {
    child.kill();
    return exit;
  };
}

export function runAsRoot(...commandLine) {
  const [command, ...commandArguments] =
    process.getuid() === 0 ? commandLine : ['sudo', '-n', ...commandLine];
  return promisify(execFile)(command, commandArguments, {env: ENVIRONMENT});
}

/** Expects main.cf to keep its files in `queue` and `data` under `directory`. */
export async function launchPostfix(directory) {
  await mkdir(`${directory}/queue`);
  await runAsRoot('postfix', '-c', directory, 'start');
  return async () => {
    await runAsRoot('postfix', '-c', directory, 'stop');
    await runAsRoot('rm', '-r', `${directory}/queue`, `${directory}/data`);
  };
}

/** Expects dovecot.conf to keep its files in `data` under `directory`. */
export async function launchDovecot(directory) {
  const configArguments = ['-c', `${directory}/dovecot.conf`];
  await mkdir(`${directory}/data`);
  await chmod(`${directory}/data`, 0o1777);
  const exit = runAsRoot('dovecot', '-F', ...configArguments);
  return async () => {
    await runAsRoot('doveadm', ...configArguments, 'stop');
    await exit;
    await runAsRoot('rm', '-r', `${directory}/data`);
  };
}
