import {test as baseTest, expect} from '@playwright/test';
import {createServerClient} from '../dev/client/createServerClient.cjs';
import {forkDevServer} from '../dev/client/forkDevServer.cjs';
import {
  collectConsoleProblems,
  createAppDriver,
} from '../dev/preview/browser.js';
import {startPreviewServer} from '../dev/preview/previewServer.js';

const COLD_BUILD_TIMEOUT_MS = 600_000;

/** Adds `server`, a dev server on its own database, and `app`, which drives the preview and fails on console warnings. */
export const test = baseTest.extend({
  serverFlags: [['--temporary', '--no-seed'], {scope: 'worker', option: true}],

  server: [
    async ({serverFlags}, use) => {
      const serverProcess = await forkDevServer(serverFlags);
      await use(createServerClient(serverProcess));
      await serverProcess.stop();
    },
    {scope: 'worker'},
  ],

  preview: [
    async ({server}, use) => {
      const preview = await startPreviewServer({apiUrl: server.apiUrl});
      await use(preview);
      await preview.close();
    },
    {scope: 'worker', timeout: COLD_BUILD_TIMEOUT_MS},
  ],

  async app({page, preview}, use) {
    const problems = collectConsoleProblems(page);
    await use(createAppDriver(page, preview));
    expect(problems).toEqual([]);
  },
});

export {expect};
