import {bookingPageSchema} from '@firmpost/common/schemas/booking';
import {ConflictError} from '../../errors.js';
import {emitToMailbox} from '../../liveEvents.js';
import {formatIsoDate, toWallTime} from '../../recurrence/wallTime.js';
import {runWithMailboxLock} from '../storage/index.js';
import {getHost, getPageUrl} from './hosts.js';
import {findPage, upsertPage} from './queries.js';
import {claimSlug, suggestSlug} from './slugs.js';

/** Until it is first saved, the page has an `id` of null and default settings in `defaultTimeZone`. */
export async function getBookingPage(
  {config, db, clock},
  mailboxId,
  defaultTimeZone,
) {
  const page = (await findPage(db, mailboxId)) ?? {
    ...bookingPageSchema.cast({timezone: defaultTimeZone}),
    id: null,
    mailboxId,
    slug: await suggestSlug(db, mailboxId),
  };
  const today = formatIsoDate(
    toWallTime(clock.getCurrentTime(), page.timezone),
  );
  return {
    ...page,
    daysOff: page.daysOff.filter(day => day >= today),
    url: getPageUrl(config, page),
  };
}

export function saveBookingPage(context, mailboxId, settings) {
  return runWithMailboxLock(context, mailboxId, async transaction => {
    const {db} = transaction;
    const slug =
      settings.slug ?? (await getBookingPage(transaction, mailboxId)).slug;
    await claimSlug(db, mailboxId, slug);
    await upsertPage(db, mailboxId, {
      ...settings,
      slug,
      windows: settings.windows.toSorted(
        (first, second) =>
          first.weekday - second.weekday ||
          first.from.localeCompare(second.from),
      ),
      daysOff: [...new Set(settings.daysOff)].sort(),
    });
    if (settings.enabled && !(await getHost(db, mailboxId)).isBookable) {
      throw new ConflictError(
        'booking_needs_domain',
        `Mailbox ${mailboxId} has no active domain`,
      );
    }
    emitToMailbox(transaction, mailboxId, {topic: 'calendar'});
    return getBookingPage(transaction, mailboxId);
  });
}
