const {fork} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');

const SERVER_PATH = path.join(__dirname, '../server.js');

/** Runs dev/server.js with `flags`, and `settings` in its environment. Resolves to `{apiUrl, consoleUrl, smtpPort, exited, stop}` once it listens. */
async function forkDevServer(flags, settings) {
  const child = fork(SERVER_PATH, flags, {
    execArgv: [],
    env: {...process.env, ...settings},
  });
  const exited = once(child, 'exit');
  const [addresses] = await Promise.race([
    once(child, 'message'),
    exited.then(() => [null]),
  ]);
  if (!addresses) {
    throw new Error(
      `dev/server.js exited with code ${child.exitCode} during startup`,
    );
  }
  return {
    ...addresses,
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

module.exports = {forkDevServer};
