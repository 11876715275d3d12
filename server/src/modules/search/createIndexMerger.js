import {SECOND_MS} from '@firmpost/common/units';
import {createIntervalTask} from '../../jobs/createIntervalTask.js';
import {mergePendingIndexEntries} from './queries.js';

const MERGE_INTERVAL_MS = SECOND_MS;

/**
 * New mail enters the search index's pending list, which every search reads in full. Merging it in the
 * background keeps it short, and spares the delivery that would otherwise fill it and do the merge.
 */
export function createIndexMerger({db, logger}) {
  return createIntervalTask(MERGE_INTERVAL_MS, () =>
    mergePendingIndexEntries(db).catch(error =>
      logger.warn({err: error}, 'Search index not merged'),
    ),
  );
}
