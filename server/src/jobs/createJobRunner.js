import {EventEmitter, once} from 'node:events';
import {parseCronItems, run} from 'graphile-worker';
import {createIntervalTask} from './createIntervalTask.js';
import {createWorkerLogger} from './createWorkerLogger.js';
import {openWorkerLock, unlockAbandonedJobs} from './workerLock.js';

const CONCURRENT_JOB_COUNT = 6;
/** Future jobs are found by polling, so this is how late one can start. */
const POLL_INTERVAL_MS = 250;
const RECOVERY_INTERVAL_MS = 1000;

/** Without batching, a connection lost while a job's result is written is an unhandled rejection. */
const WORKER_PRESET = {
  worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0},
};

function createTaskList(context, modules, signal) {
  const handlers = modules.flatMap(({jobs = {}}) => Object.entries(jobs));
  return Object.fromEntries(
    handlers.map(([jobName, handleJob]) => [
      jobName,
      async (payload, {job}) => {
        await handleJob(context, payload, {signal, attemptCount: job.attempts});
      },
    ]),
  );
}

function createCronItems(modules) {
  const schedules = modules.flatMap(({cronSchedules = {}}) =>
    Object.entries(cronSchedules),
  );
  return parseCronItems(schedules.map(([task, match]) => ({task, match})));
}

async function startWorkerPool(context, pool, modules) {
  const lock = await openWorkerLock(context.config.databaseUrl);
  const events = new EventEmitter();
  let isRunning = true;
  events.once('pool:create', ({workerPool}) => lock.acquire(workerPool.id));
  events.on('job:error', ({job}) =>
    context.metrics.failedJobs.inc({task: job.task_identifier}),
  );
  events.once('stop', () => {
    isRunning = false;
  });

  const runner = await run({
    pgPool: pool,
    events,
    logger: createWorkerLogger(context.logger),
    concurrency: CONCURRENT_JOB_COUNT,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    preset: WORKER_PRESET,
    taskList: createTaskList(context, modules, lock.signal),
    parsedCronItems: createCronItems(modules),
  }).catch(async error => {
    await lock.release();
    throw error;
  });
  // A pool that could not write a result never finishes stopping. Releasing its lock frees its jobs.
  const completion = Promise.race([
    Promise.allSettled([runner.promise]),
    once(events, 'pool:fatalError'),
  ]).then(lock.release);

  return {
    isHealthy: () => isRunning && !lock.signal.aborted,
    stop() {
      if (isRunning) {
        runner
          .stop()
          .catch(error =>
            context.logger.warn(
              {err: error},
              'Worker pool stopped with an error',
            ),
          );
      }
      return Promise.allSettled([completion]);
    },
  };
}

/**
 * Runs the modules' jobs as `handleJob(context, payload, {signal, attemptCount})`. A job that throws
 * is retried. Once `signal` aborts, another process may be running the same job, so a handler checks
 * it before any step that cannot be repeated.
 */
export function createJobRunner(context, pool, modules) {
  const pendingStops = [];
  let workerPool;

  async function recoverJobs() {
    try {
      if (!workerPool.isHealthy()) {
        pendingStops.push(workerPool.stop());
        workerPool = await startWorkerPool(context, pool, modules);
      }
      await unlockAbandonedJobs(context.db);
    } catch (error) {
      context.logger.warn({err: error}, 'Job recovery failed');
    }
  }

  const recovery = createIntervalTask(RECOVERY_INTERVAL_MS, recoverJobs);

  return {
    async start() {
      workerPool = await startWorkerPool(context, pool, modules);
      recovery.start();
    },

    async stop() {
      await recovery.stop();
      await Promise.all([...pendingStops, workerPool.stop()]);
    },
  };
}
