/** A file store in memory, for URIs that hold or refer to their own bytes. */
export function createFakeFileStore() {
  const urisByUserId = new Map();

  function getUris(userId) {
    urisByUserId.set(userId, urisByUserId.get(userId) ?? new Map());
    return urisByUserId.get(userId);
  }

  return {
    async saveCopy(userId, fileId, sourceUri) {
      getUris(userId).set(fileId, sourceUri);
    },
    findUri: async (userId, fileId) => getUris(userId).get(fileId) ?? null,
    async removeCopies(userId, shouldRemove) {
      const uris = getUris(userId);
      [...uris.keys()]
        .filter(shouldRemove)
        .forEach(fileId => uris.delete(fileId));
    },
    countCopies: userId => getUris(userId).size,
  };
}
