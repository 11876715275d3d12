/**
 * Returns `enqueueItem(key, item)`, which resolves once `processBatch(key, items)` has handled the item.
 * Each key has one batch in progress. The items that arrive meanwhile form the next, so an idle queue
 * adds no delay. When a batch rejects, its items are retried one by one, and fail only on their own.
 */
export function createBatchQueue(processBatch, maxBatchSize) {
  const entriesByKey = new Map();

  async function settleEntries(key, entries) {
    try {
      await processBatch(
        key,
        entries.map(entry => entry.item),
      );
      entries.forEach(entry => entry.resolve());
    } catch (error) {
      if (entries.length === 1) {
        entries[0].reject(error);
        return;
      }
      for (const entry of entries) {
        await settleEntries(key, [entry]);
      }
    }
  }

  async function drainQueue(key, entries) {
    entriesByKey.set(key, entries);
    while (entries.length > 0) {
      await settleEntries(key, entries.splice(0, maxBatchSize));
    }
    entriesByKey.delete(key);
  }

  return function enqueueItem(key, item) {
    return new Promise((resolve, reject) => {
      const entry = {item, resolve, reject};
      if (entriesByKey.has(key)) {
        entriesByKey.get(key).push(entry);
      } else {
        drainQueue(key, [entry]);
      }
    });
  };
}
