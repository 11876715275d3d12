// `npm run dev`: the dev server with its console, and the app's browser preview.
import {readFileSync} from 'node:fs';
import {loadEnvironmentFile} from '../server/src/runProcess.js';
import {forkDevServer} from './client/forkDevServer.cjs';
import {startPreviewServer} from './preview/previewServer.js';

const DEFAULT_PREVIEW_PORT = 4002;
const PROGRESS_STEP_MODULE_COUNT = 250;

const logins = JSON.parse(
  readFileSync(new URL('seed/logins.json', import.meta.url), 'utf8'),
);

let reportedModuleCount = 0;

function reportBuildProgress({transformedFileCount}) {
  if (
    transformedFileCount >=
    reportedModuleCount + PROGRESS_STEP_MODULE_COUNT
  ) {
    reportedModuleCount = transformedFileCount;
    console.log(`  ${transformedFileCount} modules compiled`);
  }
}

function exitWithError(error) {
  const hint =
    error.code === 'EADDRINUSE'
      ? '\nStop that process, or set PREVIEW_PORT.'
      : '';
  console.error(error.message + hint);
  process.exit(1);
}

async function main() {
  loadEnvironmentFile();
  const server = await forkDevServer([]);
  // The preview has nothing to clean up, so this process ends when the server does.
  server.exited.then(([exitCode]) => process.exit(exitCode ?? 0));
  process.on('SIGINT', server.stop).on('SIGTERM', server.stop);

  console.log('Building the preview. The first build takes a minute or two.');
  const preview = await startPreviewServer({
    ...server,
    port: Number(process.env.PREVIEW_PORT || DEFAULT_PREVIEW_PORT),
    watch: true,
    onProgress: reportBuildProgress,
  });

  console.log(`
Preview  ${preview.url}   (reload it after an edit)
Console  ${server.consoleUrl}
API      ${server.apiUrl}
SMTP     127.0.0.1:${server.smtpPort}
`);
  console.table(logins);
  console.log('Press Ctrl-C to stop.');
}

main().catch(exitWithError);
