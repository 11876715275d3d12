const KEY_PREFIX = 'cache/';

/** In UTF-16 code units. At three bytes each, a row stays under the 2 MB that Android can read. */
export const MAX_ROW_LENGTH = 600_000;

/** In UTF-16 code units. It fits 50 long conversations many times over. */
const MAX_TOTAL_LENGTH = 32_000_000;

/** Keeps the index, which is rewritten with each row, small. */
const MAX_ROW_COUNT = 400;

/**
 * The part of `storage` that holds the cache of `userId`. Past `maxTotalLength` it evicts the rows
 * written longest ago. A storage failure only costs a cache miss, so none is reported.
 */
export function createBoundedStorage(
  storage,
  userId,
  maxTotalLength = MAX_TOTAL_LENGTH,
) {
  const indexKey = `${KEY_PREFIX}${userId}`;
  const getRowKey = key => `${indexKey}/${key}`;
  let lengthsByRowKey = new Map();
  let isClosed = false;

  async function removeRowsExcept(keptKeys) {
    const keys = await storage.getAllKeys();
    const removedKeys = keys.filter(
      key => key.startsWith(KEY_PREFIX) && !keptKeys.has(key),
    );
    await Promise.all(removedKeys.map(key => storage.removeItem(key)));
  }

  /** Rows outside the index belong to another user, or are left from a corrupt index. */
  async function loadIndex() {
    lengthsByRowKey = await storage
      .getItem(indexKey)
      .then(json => new Map(JSON.parse(json)))
      .catch(() => new Map());
    await removeRowsExcept(new Set([indexKey, ...lengthsByRowKey.keys()]));
  }

  async function removeRow(rowKey) {
    lengthsByRowKey.delete(rowKey);
    await storage.removeItem(rowKey);
  }

  async function writeRow(rowKey, value) {
    lengthsByRowKey.delete(rowKey);
    lengthsByRowKey.set(rowKey, value.length);
    let totalLength = [...lengthsByRowKey.values()].reduce(
      (total, length) => total + length,
    );
    for (const [oldestKey, length] of lengthsByRowKey) {
      if (
        totalLength <= maxTotalLength &&
        lengthsByRowKey.size <= MAX_ROW_COUNT
      ) {
        break;
      }
      totalLength -= length;
      await removeRow(oldestKey);
    }
    await storage.setItem(indexKey, JSON.stringify([...lengthsByRowKey]));
    await storage.setItem(rowKey, value);
  }

  let lastWrite = loadIndex().catch(() => {});

  function writeInOrder(write) {
    lastWrite = isClosed ? lastWrite : lastWrite.then(write).catch(() => {});
    return lastWrite;
  }

  return {
    getItem: key => storage.getItem(getRowKey(key)),
    removeItem: key => writeInOrder(() => removeRow(getRowKey(key))),
    setItem: (key, value) =>
      writeInOrder(() =>
        value.length > MAX_ROW_LENGTH
          ? removeRow(getRowKey(key))
          : writeRow(getRowKey(key), value),
      ),
    /** Ignores the writes of requests that finish afterwards. */
    closeStorage() {
      isClosed = true;
    },
    /** Removes every row, and closes the storage. */
    clearStorage() {
      const clearing = writeInOrder(() => removeRowsExcept(new Set()));
      isClosed = true;
      return clearing;
    },
  };
}
