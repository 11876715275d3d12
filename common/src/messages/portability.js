import {MAX_MBOX_FILE_BYTES} from '../limits/portability.js';
import {GIBIBYTE} from '../units.js';

export const validation = {
  imapHostInvalid: 'Enter a server name like imap.example.com.',
  imapPortInvalid: 'Enter a port, usually 993.',
  imapUsernameRequired: 'Enter the address you sign in with there.',
};

export const errors = {
  mail_import_running:
    'Another import is still running. Wait for it, or stop it first.',
  mail_import_interrupted: 'The connection was interrupted.',
  mbox_invalid:
    'That isn’t an mbox file. Choose the .mbox file that your old provider or mail app exported.',
  mbox_compressed:
    'That’s a compressed archive. Open it in your Files app, then choose the .mbox file inside.',
  mbox_too_large: `An mbox file can be at most ${MAX_MBOX_FILE_BYTES / GIBIBYTE} GB. Import straight from the account instead.`,
  imap_host_not_found: 'We couldn’t find that server. Check its spelling.',
  imap_host_private: 'That server isn’t on the public internet.',
  imap_unreachable: 'That server didn’t answer. Check its name and port.',
  imap_tls_failed:
    'That server has no secure connection that we can trust, so your password wasn’t sent.',
  imap_login_failed:
    'The server didn’t accept that address and password. Many providers need an app password.',
};
