import {EICAR} from '../../../dev/fakes/server/virusScanner.js';
import {spawnDaemon, startDaemon} from './daemons.js';

export const CLAMD_STREAM_LIMIT_MEBIBYTES = 50;

export function startClamdDaemon() {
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
  return startDaemon('clamd', getFiles, directory =>
    spawnDaemon('clamd', ['-c', `${directory}/clamd.conf`]),
  );
}

/** Loads no module and names a loopback DNS server, so that it contacts nothing outside. */
export function startRspamdDaemon() {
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
  return startDaemon('rspamd', getFiles, directory =>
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
