import {
  MAX_HOURLY_EXPORT_COUNT,
  MAX_MBOX_FILE_BYTES,
} from '@firmpost/common/limits/portability';
import {HOUR_MS} from '@firmpost/common/units';
import {groupMboxFiles} from '../../mbox/groupMboxFiles.js';
import {listAliases} from '../aliases/index.js';
import {exportCalendar, getOwnCalendar} from '../calendar/index.js';
import {getProfile} from '../profile/index.js';
import {listSignatures} from '../signatures/index.js';
import {createZipStream} from './createZipStream.js';
import {exportMail} from './exportMail.js';
import {buildRecordQueries} from './recordQueries.js';

function toJsonFile(baseName, value) {
  return {
    name: `data/${baseName}.json`,
    chunks: [`${JSON.stringify(value, null, 2)}\n`],
  };
}

async function* generateFiles(context, caller) {
  const {db} = context;
  const {mailboxId} = caller;
  const blockedAttachments = [];
  const entries = exportMail(context, mailboxId, attachment =>
    blockedAttachments.push(attachment),
  );
  yield* groupMboxFiles(entries, MAX_MBOX_FILE_BYTES);
  yield toJsonFile('blocked-attachments', blockedAttachments);

  const calendar = await getOwnCalendar(db, mailboxId);
  yield {name: 'calendar.ics', chunks: exportCalendar(context, calendar.id)};

  yield toJsonFile('profile', await getProfile(context, caller));
  yield toJsonFile('aliases', await listAliases(context, mailboxId));
  yield toJsonFile('signatures', await listSignatures(context, mailboxId));
  for (const [baseName, query] of Object.entries(
    buildRecordQueries(db, caller),
  )) {
    yield toJsonFile(baseName, await query.execute());
  }
}

/** Resolves to a stream of the caller's data as a ZIP archive. */
export async function exportData(context, caller) {
  await context.rateLimiter.consumeAttempt({
    name: 'dataExports',
    key: caller.userId,
    maxCount: MAX_HOURLY_EXPORT_COUNT,
    windowMs: HOUR_MS,
    errorCode: 'too_many_requests',
  });
  return createZipStream(generateFiles(context, caller));
}
