import {setTimeout} from 'node:timers/promises';
import fc from 'fast-check';

const FAULT_INTERVAL_MS = 2500;
const OUTAGE_DURATION_MS = 2000;

/** Each is `{name, injectFault}`. */
function listFaults({servers, gates, databaseClient}) {
  async function restartServer(server) {
    if (!server.isRunning()) {
      throw new Error(
        `The server at ${server.apiUrl} exited without being killed`,
      );
    }
    await server.killProcess();
    await server.startProcess();
  }

  async function interruptService(gate) {
    gate.setOpen(false);
    await setTimeout(OUTAGE_DURATION_MS);
    gate.setOpen(true);
  }

  const terminateConnections = () =>
    databaseClient.query(
      "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()",
    );

  return [
    {name: 'database', injectFault: terminateConnections},
    ...servers.map(server => ({
      name: 'server',
      injectFault: () => restartServer(server),
    })),
    ...Object.entries(gates).map(([name, gate]) => ({
      name,
      injectFault: () => interruptService(gate),
    })),
  ];
}

/** Runs rounds of every fault in a seeded random order until `signal` aborts. Resolves to each one's `{name, startTime}`. */
export async function injectFaults(targets, signal) {
  const faults = listFaults(targets);
  const injectedFaults = [];
  for (let seed = 1; !signal.aborted; seed++) {
    const [round] = fc.sample(
      fc.shuffledSubarray(faults, {minLength: faults.length}),
      {seed, numRuns: 1},
    );
    for (const {name, injectFault} of round) {
      await setTimeout(FAULT_INTERVAL_MS);
      if (signal.aborted) {
        break;
      }
      injectedFaults.push({name, startTime: Date.now()});
      await injectFault();
    }
  }
  return injectedFaults;
}

/** Resolves to the longest time that any job stayed locked before `signal` aborted, in seconds. */
export async function measureLongestJobLock(databaseClient, signal) {
  let longestSeconds = 0;
  while (!signal.aborted) {
    const {rows} = await databaseClient.query(
      'select extract(epoch from now() - min(locked_at)) as seconds from graphile_worker.jobs',
    );
    longestSeconds = Math.max(longestSeconds, rows[0].seconds);
    await setTimeout(250);
  }
  return longestSeconds;
}
