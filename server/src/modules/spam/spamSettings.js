import {emitToMailbox} from '../../liveEvents.js';
import {findSpamSettings, upsertSpamSettings} from './queries.js';

export const DEFAULT_SETTINGS = {sensitivity: 'normal'};

export async function getSpamSettings({db}, mailboxId) {
  return (await findSpamSettings(db, mailboxId)) ?? DEFAULT_SETTINGS;
}

export async function updateSpamSettings(context, mailboxId, settings) {
  await upsertSpamSettings(context.db, mailboxId, settings);
  emitToMailbox(context, mailboxId, {topic: 'spam'});
  return settings;
}
