/** Persists the commands of `userId`, one a row, so that an unreadable row loses no other. */
export function createCommandStorage(storage, userId) {
  const keyPrefix = `commands/${userId}/`;
  let lastOperation = Promise.resolve();

  /** The storage does not promise that concurrent calls finish in order. */
  function runInOrder(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function listKeys() {
    const keys = await storage.getAllKeys();
    return keys.filter(key => key.startsWith(keyPrefix));
  }

  function readCommand(key) {
    return storage
      .getItem(key)
      .then(JSON.parse)
      .catch(() => null);
  }

  async function readCommands() {
    const commands = await Promise.all((await listKeys()).map(readCommand));
    return commands.filter(Boolean).sort((a, b) => a.createdAt - b.createdAt);
  }

  return {
    clearCommands: async () =>
      Promise.all((await listKeys()).map(key => storage.removeItem(key))),
    loadCommands: () => runInOrder(readCommands),
    saveCommand: command =>
      runInOrder(() =>
        storage.setItem(keyPrefix + command.id, JSON.stringify(command)),
      ),
    removeCommand: commandId =>
      runInOrder(() => storage.removeItem(keyPrefix + commandId)),
  };
}

export async function clearUnsentMail({storage, fileStore}, userId) {
  await createCommandStorage(storage, userId).clearCommands();
  await fileStore.removeCopies(userId, () => true);
}
