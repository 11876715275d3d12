import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {chmod, mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {connect, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {after} from 'node:test';
import {promisify} from 'node:util';
import {generate as generateCertificate} from 'selfsigned';
import {EICAR} from '../../../dev/fakes/server/virusScanner.js';
import {waitUntil} from '../../../dev/harness/waitUntil.js';

/** Debian installs these services in /usr/sbin, which is not on an ordinary user's PATH. */
const ENVIRONMENT = {...process.env, PATH: `${process.env.PATH}:/usr/sbin`};

export const CLAMD_STREAM_LIMIT_MEBIBYTES = 50;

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

/** Writes `getFiles(directory, port)`, calls `launch(directory)`, and cleans up after the file's tests. */
async function startService(name, getFiles, launch) {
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
  after(async () => {
    await stop();
    await rm(directory, {recursive: true, force: true});
  });
  await waitUntil(() => isListening(port), 60_000);
  return {port, stop};
}

async function spawnDaemon(command, commandArguments) {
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

function runAsRoot(...commandLine) {
  const [command, ...commandArguments] =
    process.getuid() === 0 ? commandLine : ['sudo', '-n', ...commandLine];
  return promisify(execFile)(command, commandArguments, {env: ENVIRONMENT});
}

export function startClamd() {
  const getFiles = (directory, port) => ({
    'test.ndb': `Eicar-Test-Signature:0:*:${Buffer.from(EICAR).toString('hex')}`,
    'clamd.conf': `
      Foreground yes
      DatabaseDirectory ${directory}
      TemporaryDirectory ${directory}
      TCPAddr 127.0.0.1
      TCPSocket ${port}
      StreamMaxLength ${CLAMD_STREAM_LIMIT_MEBIBYTES}M
      MaxFileSize 400M
      MaxScanSize 100M
      AlertExceedsMax yes`,
  });
  return startService('clamd', getFiles, directory =>
    spawnDaemon('clamd', ['-c', `${directory}/clamd.conf`]),
  );
}

/** Loads no module and names a loopback DNS server, so that it contacts nothing outside. */
export function startRspamd() {
  const getFiles = (directory, port) => ({
    'tlds.dat': 'com\nnet\norg\nexample',
    'rspamd.conf': `
      options {
        pidfile = "${directory}/rspamd.pid";
        tempdir = "${directory}";
        hs_cache_dir = "${directory}";
        url_tld = "${directory}/tlds.dat";
        disable_hyperscan = true;
        dns { nameserver = ["127.0.0.1:${port}"]; }
      }
      logging { type = "console"; level = "error"; }
      actions { reject = 15; add_header = 6; }
      worker "normal" { bind_socket = "127.0.0.1:${port}"; count = 1; }`,
  });
  // Without --insecure, rspamd refuses to start as root, which a CI container is.
  return startService('rspamd', getFiles, directory =>
    spawnDaemon('rspamd', [
      '--no-fork',
      '--insecure',
      `--var=DBDIR=${directory}`,
      `--var=RUNDIR=${directory}`,
      '-c',
      `${directory}/rspamd.conf`,
    ]),
  );
}

/** Relays to `sinkPort`, and rejects the local part `unknown` with 550. Needs root or passwordless sudo. */
export function startPostfix(sinkPort) {
  const getFiles = (directory, port) => ({
    'main.cf': `
      compatibility_level = 3.6
      queue_directory = ${directory}/queue
      data_directory = ${directory}/data
      myhostname = relay.firmpost.example
      mydestination =
      alias_maps =
      inet_interfaces = 127.0.0.1
      inet_protocols = ipv4
      mynetworks = 127.0.0.0/8
      relayhost = [127.0.0.1]:${sinkPort}
      smtp_dns_support_level = disabled
      smtpd_peername_lookup = no
      smtpd_recipient_restrictions = check_recipient_access inline:{{unknown@ = 550 5.1.1 User unknown}}
      message_size_limit = 52428800`,
    'master.cf': `
      127.0.0.1:${port} inet n - n - - smtpd
      cleanup unix n - n - 0 cleanup
      qmgr unix n - n 300 1 qmgr
      rewrite unix - - n - - trivial-rewrite
      bounce unix - - n - 0 bounce
      defer unix - - n - 0 bounce
      proxymap unix - - n - - proxymap
      smtp unix - - n - - smtp
      anvil unix - - n - 1 anvil
      scache unix - - n - 1 scache`,
  });
  return startService('postfix', getFiles, async directory => {
    await mkdir(`${directory}/queue`);
    await runAsRoot('postfix', '-c', directory, 'start');
    return async () => {
      await runAsRoot('postfix', '-c', directory, 'stop');
      await runAsRoot('rm', '-r', `${directory}/queue`, `${directory}/data`);
    };
  });
}

/** Serves IMAP over TLS as `hostname`, to any user name with `password`. Needs root or passwordless sudo. */
export async function startDovecot(hostname, password) {
  const pems = await generateCertificate(
    [{name: 'commonName', value: hostname}],
    {keySize: 2048, algorithm: 'sha256'},
  );
  const getFiles = (directory, port) => ({
    'tls.pem': `${pems.private}\n${pems.cert}`,
    'dovecot.conf': `
      base_dir = ${directory}/data/run
      state_dir = ${directory}/data/state
      log_path = ${directory}/data/log
      mail_location = maildir:~/Maildir
      mail_fsync = never
      protocols = imap
      listen = 127.0.0.1
      ssl = required
      ssl_cert = <${directory}/tls.pem
      ssl_key = <${directory}/tls.pem
      passdb {
        driver = static
        args = password=${password} nodelay=y
      }
      userdb {
        driver = static
        args = uid=nobody gid=nogroup home=${directory}/data/%u
      }
      service imap-login {
        inet_listener imap {
          port = 0
        }
        inet_listener imaps {
          port = ${port}
        }
      }`,
  });
  const service = await startService('dovecot', getFiles, async directory => {
    const configArguments = ['-c', `${directory}/dovecot.conf`];
    await mkdir(`${directory}/data`);
    await chmod(`${directory}/data`, 0o1777);
    const exit = runAsRoot('dovecot', '-F', ...configArguments);
    return async () => {
      await runAsRoot('doveadm', ...configArguments, 'stop');
      await exit;
      await runAsRoot('rm', '-r', `${directory}/data`);
    };
  });
  return {...service, certificate: pems.cert};
}
