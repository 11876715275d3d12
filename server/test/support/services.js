import {after} from 'node:test';
import {generate as generateCertificate} from 'selfsigned';
import {
  launchDovecot,
  launchPostfix,
  POSTFIX_SERVICES,
  startDaemon,
} from './daemons.js';
import {startClamdDaemon, startRspamdDaemon} from './scanners.js';

async function removeAfterTests(startingDaemon) {
  const daemon = await startingDaemon;
  after(daemon.removeDaemon);
  return daemon;
}

export function startClamd() {
  return removeAfterTests(startClamdDaemon());
}

export function startRspamd() {
  return removeAfterTests(startRspamdDaemon());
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
      ${POSTFIX_SERVICES}`,
  });
  return removeAfterTests(startDaemon('postfix', getFiles, launchPostfix));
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
  const service = await removeAfterTests(
    startDaemon('dovecot', getFiles, launchDovecot),
  );
  return {...service, certificate: pems.cert};
}
