/**
 * The development entry point: the real server with fake adapters, and the console.
 *
 *   --temporary  use ephemeral ports and a new database that is dropped on exit
 *   --no-seed    do not create the demo company
 *
 * When forked, it sends `{apiUrl, consoleUrl, smtpPort}` to its parent instead of printing them.
 */
import {parseArgs} from 'node:util';
import {runProcess} from '../server/src/runProcess.js';
import {startConsole} from './console/startConsole.js';
import {
  createTemporaryDatabase,
  ensureDevDatabase,
} from './harness/databases.js';
import {TEMPORARY_SERVER_SETTINGS} from './harness/settings.js';
import {startDevServer} from './harness/startDevServer.js';
import {LOGINS} from './seed/company.js';
import {seedDatabase} from './seed/seedDatabase.js';

const DEFAULT_CONSOLE_PORT = 4001;

const {values: flags} = parseArgs({
  options: {temporary: {type: 'boolean'}, 'no-seed': {type: 'boolean'}},
});

function reportProgress(line) {
  if (!flags.temporary) {
    console.log(line);
  }
}

function printAddresses({apiUrl, consoleUrl, smtpPort}) {
  console.log(
    `\nAPI      ${apiUrl}\nSMTP     127.0.0.1:${smtpPort}\nConsole  ${consoleUrl}\n`,
  );
  if (!flags['no-seed']) {
    console.table(LOGINS);
  }
}

runProcess(async () => {
  reportProgress('Preparing the database');
  const database = await (flags.temporary
    ? createTemporaryDatabase()
    : ensureDevDatabase());
  const settings = {
    ...process.env,
    ...(flags.temporary && TEMPORARY_SERVER_SETTINGS),
    DATABASE_URL: database.url,
  };
  const devServer = await startDevServer(settings);
  const devConsole = await startConsole(
    devServer,
    Number(settings.CONSOLE_PORT || DEFAULT_CONSOLE_PORT),
  );
  if (!flags['no-seed']) {
    await seedDatabase(
      {...devServer, consoleUrl: devConsole.url},
      reportProgress,
    );
  }

  const addresses = {
    apiUrl: devServer.apiUrl,
    consoleUrl: devConsole.url,
    smtpPort: devServer.smtpPort,
  };
  if (process.connected) {
    process.send(addresses);
  } else {
    printAddresses(addresses);
  }

  return async () => {
    await devConsole.stop();
    await devServer.stop();
    await database.drop?.();
  };
});
