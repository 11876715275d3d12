const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

/** Calls `runTransaction` again when PostgreSQL aborts it to end a deadlock. */
export async function retryOnDeadlock(runTransaction, attemptCount = 1) {
  try {
    return await runTransaction();
  } catch (error) {
    if (
      error.code !== DEADLOCK_DETECTED ||
      attemptCount === MAX_ATTEMPT_COUNT
    ) {
      throw error;
    }
    return retryOnDeadlock(runTransaction, attemptCount + 1);
  }
}
