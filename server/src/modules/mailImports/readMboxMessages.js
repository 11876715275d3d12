import {MAX_INBOUND_MESSAGE_BYTES} from '@firmpost/common/limits/mail';
import {parseMboxEntry} from '../../mbox/mboxEntry.js';
import {splitMbox} from '../../mbox/splitMbox.js';
import {readBlob} from '../storage/index.js';

/** Yields the uploaded file's messages. The checkpoint is `{byteOffset, fileBytes}`. */
export async function* readMboxMessages(
  {db},
  {blobId, sourceName, checkpoint},
) {
  const {fileBytes} = checkpoint;
  let {byteOffset} = checkpoint;
  // Programs that write no labels export one file for each folder.
  const folderName = sourceName.replace(/\.\w+$/, '');
  const entries = splitMbox(
    readBlob(db, blobId, byteOffset),
    MAX_INBOUND_MESSAGE_BYTES,
  );

  for await (const {text, byteCount} of entries) {
    byteOffset += byteCount;
    yield {
      labels: [folderName],
      ...(text && parseMboxEntry(text)),
      checkpoint: {byteOffset, fileBytes},
      progress: byteOffset / fileBytes,
    };
  }
}
