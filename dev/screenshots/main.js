/**
 * Captures the scenes in scenes/, light and dark, into screenshots/<size>/.
 *
 *   npm run screenshots -- [--size 320x568]... [--scale 1] [--locale en-US] [area[/scene]]...
 *
 * A scene runs once, at the first size, and each capture resizes the page for the others.
 * Scroll offsets and the position of a toast carry over, so pass one --size to judge those.
 * A scenes file exports `scenes`, async functions by name. Each leaves the app in the state to
 * capture, and receives `{app, page, server, signInDemoUser, captureStep}`. A scene that makes the
 * app fail on purpose calls `allowErrors()`, so that its console output is not reported.
 */
import {readdirSync, readFileSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {chromium} from '@playwright/test';
import {createServerClient} from '../client/createServerClient.cjs';
import {forkDevServer} from '../client/forkDevServer.cjs';
import {findChromium} from '../preview/browser.js';
import {startPreviewServer} from '../preview/previewServer.js';
import {captureScene} from './captureScene.js';

const WORKER_COUNT = Math.ceil(availableParallelism() / 2);
const SCENES_URL = new URL('scenes/', import.meta.url);
const LOGINS = JSON.parse(
  readFileSync(new URL('../seed/logins.json', import.meta.url), 'utf8'),
);

async function loadScenes(filters) {
  const allScenes = [];
  for (const fileName of readdirSync(SCENES_URL)) {
    const area = path.basename(fileName, '.js');
    const {scenes} = await import(new URL(fileName, SCENES_URL));
    allScenes.push(
      ...Object.entries(scenes).map(([name, runScene]) => ({
        area,
        name,
        runScene,
      })),
    );
  }
  const scenes = allScenes.filter(
    ({area, name}) =>
      filters.length === 0 ||
      filters.some(filter => [area, `${area}/${name}`].includes(filter)),
  );
  if (scenes.length === 0) {
    throw new Error(`No scene matches ${filters.join(', ')}`);
  }
  return scenes;
}

function parseViewport(size) {
  const match = size.match(/^(\d+)x(\d+)$/);
  if (!match) {
    throw new Error(`--size must be WIDTHxHEIGHT, received ${size}`);
  }
  return {width: Number(match[1]), height: Number(match[2])};
}

const {values: flags, positionals: filters} = parseArgs({
  allowPositionals: true,
  options: {
    size: {type: 'string', multiple: true, default: ['390x844', '320x568']},
    scale: {type: 'string', default: '2'},
    locale: {type: 'string', default: 'en-GB'},
  },
});
const viewports = flags.size.map(parseViewport);
const scenes = await loadScenes(filters);

const serverProcess = await forkDevServer(['--temporary']);
const server = createServerClient(serverProcess);
const preview = await startPreviewServer(serverProcess);
const browser = await chromium.launch({executablePath: findChromium()});

async function signInDemoUser(role = 'admin') {
  const {email, password} = LOGINS.find(login => login.role === role);
  const session = await server.requestApi(null, 'POST', '/auth/login', {
    email,
    password,
    deviceName: 'iPhone 16',
  });
  return {address: email, password, session};
}

/** Captures scenes from the shared `queue` until it is empty. Each worker has its own storage. */
async function runWorker(queue) {
  const context = await browser.newContext({
    viewport: viewports[0],
    deviceScaleFactor: Number(flags.scale),
    locale: flags.locale,
    reducedMotion: 'reduce',
    permissions: ['clipboard-write'],
  });
  while (queue.length > 0) {
    const scene = queue.shift();
    const problems = await captureScene(scene, {
      context,
      preview,
      viewports,
      server,
      signInDemoUser,
    });
    console.log(
      `${problems.length > 0 ? 'FAILED' : 'ok'} ${scene.area}/${scene.name}`,
    );
    for (const problem of problems) {
      console.error(problem.replace(/^/gm, '    '));
      process.exitCode = 1;
    }
  }
  await context.close();
}

await Promise.all(Array.from({length: WORKER_COUNT}, () => runWorker(scenes)));
await Promise.all([browser.close(), preview.close(), serverProcess.stop()]);
