import {emitToAccount} from '../../liveEvents.js';

/** The profile, the domains and the team each repeat fields of the others, so they are refetched together. */
export function emitAccountChange(context, accountId) {
  for (const topic of ['profile', 'domains', 'team']) {
    emitToAccount(context, accountId, {topic});
  }
}
