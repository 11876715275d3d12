import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {StartupError} from './errors.js';

const ENVIRONMENT_FILE = fileURLToPath(new URL('../../.env', import.meta.url));

/** Variables that are already set win over those in the file. */
export function loadEnvironmentFile() {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
}

function exitWithError(error) {
  const isExpected =
    error instanceof StartupError || error.syscall === 'listen';
  process.stderr.write(`${isExpected ? error.message : error.stack}\n`);
  process.exit(1);
}

/**
 * Runs an entry point with `.env` loaded. `startService` resolves to a function that stops the
 * service, which is called once on SIGINT, on SIGTERM, or when a forking parent exits.
 */
export function runProcess(startService) {
  loadEnvironmentFile();
  const startup = startService().catch(exitWithError);
  let shutdown;
  for (const eventName of ['SIGINT', 'SIGTERM', 'disconnect']) {
    process.on(eventName, () => {
      shutdown ??= startup
        .then(stopService => stopService())
        .then(() => process.exit(0), exitWithError);
    });
  }
}
