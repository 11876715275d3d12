import {randomUUID} from 'node:crypto';
import {UNDO_WINDOW_MS} from '@firmpost/common/limits/mail';
import {
  draftSchema,
  sendMessageSchema,
} from '@firmpost/common/schemas/messages';
import {MINUTE_MS} from '@firmpost/common/units';
import {escapeHtml} from '../../server/src/html/textConversion.js';
import {uploadAttachment} from '../../server/src/modules/attachments/index.js';
import {
  moveThreads,
  updateThreadFlags,
} from '../../server/src/modules/conversations/index.js';
import {saveDraft} from '../../server/src/modules/drafts/index.js';
import {sendMessage} from '../../server/src/modules/outbound/index.js';

/** The local `clockTime` (`HH:mm`), `dayOffset` days from today. */
export function getDayTime(dayOffset, clockTime) {
  const time = new Date();
  time.setDate(time.getDate() + dayOffset);
  time.setHours(...clockTime.split(':').map(Number), 0, 0);
  return time;
}

/** The en-CA format is `YYYY-MM-DD`. */
export function getDate(dayOffset) {
  return getDayTime(dayOffset, '12:00').toLocaleDateString('en-CA');
}

export function getMinutesAgo(minuteCount) {
  return new Date(Date.now() - minuteCount * MINUTE_MS);
}

async function toDraftFields(
  context,
  {mailboxId},
  {to, cc = [], text, pdf, ...fields},
) {
  const attachment =
    pdf &&
    (await uploadAttachment(context, mailboxId, {
      name: pdf.name,
      mime: 'application/pdf',
      chunks: [pdf.content],
    }));
  return {
    ...fields,
    to: to.map(person => person.address),
    cc: cc.map(person => person.address),
    displayNames: Object.fromEntries(
      [...to, ...cc].map(person => [person.address, person.name]),
    ),
    bodyHtml: `<html>${text
      .split('\n')
      .map(line => (line ? `<p>${escapeHtml(line)}</p>` : '<br>'))
      .join('')}</html>`,
    attachmentIds: attachment ? [attachment.id] : [],
  };
}

/** Runs the server's mail operations with its clock set to a given time. */
export function createTimeline({context, externalMail, advanceClock}) {
  async function runAt(time, operation) {
    await advanceClock(time - context.clock.getCurrentTime());
    const result = await operation();
    await advanceClock(-context.clock.getOffsetMs());
    return result;
  }

  function getStoredMessage({mailboxId}, internetMessageId) {
    return context.db
      .selectFrom('messages')
      .select(['id', 'threadId'])
      .where(({and}) => and({mailboxId, internetMessageId}))
      .executeTakeFirstOrThrow();
  }

  return {
    runAt,

    openAt: (time, {external}) =>
      runAt(time, () => externalMail.loadPixel(external)),

    /** `replyToSent` is a result of `sendAt`. Resolves to `{id, threadId}`. */
    async receiveAt(time, user, {replyToSent, ...fields}) {
      const {messageId} = await runAt(time, () =>
        replyToSent
          ? externalMail.sendReply(replyToSent.external, {
              ...fields,
              date: time,
            })
          : externalMail.sendMessage({
              ...fields,
              date: time,
              to: {name: user.name, address: user.address},
            }),
      );
      return getStoredMessage(user, messageId);
    },

    sendAt: (time, user, fields) =>
      runAt(time, async () => {
        const input = sendMessageSchema.validateSync(
          await toDraftFields(context, user, fields),
        );
        const summary = await sendMessage(context, user.mailboxId, input);
        await advanceClock(UNDO_WINDOW_MS);
        const [external] = await externalMail.listMessages(input.to[0]);
        return {...summary, external};
      }),

    saveDraftAt: (time, user, fields) =>
      runAt(time, async () =>
        saveDraft(
          context,
          user.mailboxId,
          randomUUID(),
          draftSchema.validateSync(await toDraftFields(context, user, fields)),
        ),
      ),

    async organizeThread({mailboxId}, {threadId}, {targetFolder, ...flags}) {
      await updateThreadFlags(context, mailboxId, {
        threadIds: [threadId],
        ...flags,
      });
      if (targetFolder) {
        await moveThreads(context, mailboxId, {
          threadIds: [threadId],
          targetFolder,
        });
      }
    },
  };
}
