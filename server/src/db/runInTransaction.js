/**
 * Calls `operation` with a copy of `context` whose `db` is a transaction. Inside one already, it
 * joins that transaction, so operations can be combined.
 */
export function runInTransaction(context, operation) {
  if (context.db.isTransaction) {
    return operation(context);
  }
  return commitTransaction(context, operation);
}

async function commitTransaction(context, operation) {
  const commitCallbacks = [];
  const result = await context.db
    .transaction()
    .execute(db => operation({...context, db, commitCallbacks}));
  commitCallbacks.forEach(callback => callback());
  return result;
}

/** Defers `callback` until the context's transaction commits. Outside one, calls it at once. */
export function runAfterCommit({commitCallbacks}, callback) {
  if (commitCallbacks) {
    commitCallbacks.push(callback);
  } else {
    callback();
  }
}
