import {
  commandRemoved,
  commandSaved,
  commandsReplaced,
  selectCommands,
} from '../../store/commandsSlice';
import {selectSessionEndReason} from '../../store/sessionSlice';
import {getRetryDelayMs} from '../../utils/backoff';
import {createUuid} from '../../utils/uuid';
import {ApiError, isTransientError} from '../ApiError';

/** Enough attempts to outlast a database restart, after which a 500 counts as a rejection. */
const MAX_SERVER_ERROR_COUNT = 6;

/** A command that carries a draft is replaced by any later command for that draft. */
function isSupersededBy(command, laterCommand) {
  return (
    Boolean(command.payload.draft) &&
    command.payload.draftId === laterCommand.payload.draftId
  );
}

/**
 * Stores each mail change on the device, then sends them one at a time, in order.
 *
 * A transient failure pauses the queue until a retry. A rejected command is dropped, unless it
 * carries a draft: that one stays with its `rejection`, and the queue continues past it.
 */
export function createCommandQueue({
  store,
  storage,
  executeCommand,
  onSuccess,
  onRejection,
}) {
  const outcomes = new Map();
  let isStarted = false;
  let isFlushing = false;
  let retryTimer = null;
  let failureCount = 0;
  let serverErrorCount = 0;
  let lastCreatedAt = 0;

  const getCommands = () => selectCommands(store.getState());
  const isQueued = command =>
    isStarted && getCommands().some(({id}) => id === command.id);
  // Compose saves its draft when a session's end closes it. Only an expired session keeps that draft.
  const isSignedOut = () =>
    ['signedOut', 'deleted'].includes(selectSessionEndReason(store.getState()));
  const getNextCommand = () =>
    isStarted && getCommands().find(({rejection}) => !rejection);

  // A failed write leaves the earlier row. Its replay is harmless, since commands are idempotent.
  function updateCommand(command) {
    store.dispatch(commandSaved(command));
    return storage.saveCommand(command).catch(() => {});
  }

  function removeCommand(command) {
    store.dispatch(commandRemoved(command.id));
    return storage.removeCommand(command.id).catch(() => {});
  }

  async function rejectCommand(command, {code, message}) {
    const rejectedCommand = {...command, rejection: {code, message}};
    await (command.payload.draft
      ? updateCommand(rejectedCommand)
      : removeCommand(command));
    onRejection(rejectedCommand);
  }

  /** Returns false when `command` has to be tried again later. */
  async function attemptCommand(command) {
    const outcome = outcomes.get(command.id) ?? {};
    outcome.wasAttempted = true;
    try {
      outcome.result = await executeCommand(command, () => !isQueued(command));
      if (isQueued(command)) {
        onSuccess(command, outcome.result);
        await removeCommand(command);
      }
    } catch (error) {
      if (
        isTransientError(error) ||
        (error.status === 500 && ++serverErrorCount < MAX_SERVER_ERROR_COUNT)
      ) {
        return false;
      }
      if (isQueued(command)) {
        await rejectCommand(command, error);
      }
    }
    outcomes.delete(command.id);
    serverErrorCount = 0;
    return true;
  }

  async function flushCommands() {
    if (isFlushing) {
      return;
    }
    isFlushing = true;
    clearTimeout(retryTimer);
    let command = getNextCommand();
    while (command && (await attemptCommand(command))) {
      command = getNextCommand();
    }
    isFlushing = false;
    if (getNextCommand()) {
      retryTimer = setTimeout(flushCommands, getRetryDelayMs(failureCount++));
    } else {
      failureCount = 0;
    }
  }

  /**
   * Resolves once the command is stored, with `{command, outcome}`. The queue later sets
   * `outcome.wasAttempted` and `outcome.result`.
   */
  async function enqueueCommand(type, payload) {
    if (isSignedOut()) {
      return {};
    }
    lastCreatedAt = Math.max(Date.now(), lastCreatedAt + 1);
    const command = {id: createUuid(), type, payload, createdAt: lastCreatedAt};
    try {
      await storage.saveCommand(command);
    } catch {
      throw new ApiError({code: 'storage_error'});
    }
    const outcome = {};
    if (isStarted) {
      outcomes.set(command.id, outcome);
      getCommands()
        .filter(earlierCommand => isSupersededBy(earlierCommand, command))
        .forEach(cancelCommand);
      store.dispatch(commandSaved(command));
      flushCommands();
    }
    return {command, outcome};
  }

  function cancelCommand(command) {
    outcomes.delete(command.id);
    return removeCommand(command);
  }

  /** The command keeps its id, which is the idempotency key of a send. */
  async function retryCommand(command) {
    if (isQueued(command)) {
      await updateCommand({...command, rejection: undefined});
      flushCommands();
    }
  }

  /** Resolves with the commands that were stored. */
  async function startQueue() {
    isStarted = true;
    const commands = await storage.loadCommands();
    if (isStarted) {
      lastCreatedAt = Math.max(lastCreatedAt, commands.at(-1)?.createdAt ?? 0);
      store.dispatch(commandsReplaced(commands));
      flushCommands();
    }
    return commands;
  }

  function stopQueue() {
    isStarted = false;
    clearTimeout(retryTimer);
    store.dispatch(commandsReplaced([]));
  }

  return {
    startQueue,
    stopQueue,
    enqueueCommand,
    cancelCommand,
    retryCommand,
    flushCommands,
  };
}
