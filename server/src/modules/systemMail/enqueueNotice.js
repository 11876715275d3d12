import {enqueueJob} from '../../jobs/enqueueJob.js';

/** Mails `content`, with its heading as the subject. It is stored in the queue, so it must hold no secret. */
export async function enqueueNotice(db, recipient, content) {
  await enqueueJob(db, 'sendNotice', {
    recipient,
    content: {subject: content.heading, ...content},
  });
}
