import path from 'node:path';
import {collectConsoleProblems, createAppDriver} from '../preview/browser.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const DESKTOP_SIZE = {width: 1440, height: 900};
const ACTION_TIMEOUT_MS = 15_000;

function waitForPaint(page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(resolve => requestIdleCallback(resolve, {timeout: 500}));
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
  });
}

async function saveScreenshots(page, baseName) {
  const {width, height} = page.viewportSize();
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    await waitForPaint(page);
    await page.screenshot({
      path: path.join(
        OUTPUT_DIRECTORY,
        `${width}x${height}`,
        `${baseName}-${colorScheme}.png`,
      ),
    });
  }
}

/** Saves the whole of a public web page at phone and desktop width. */
async function savePageScreenshots(page, baseName) {
  const phoneSize = page.viewportSize();
  for (const size of [DESKTOP_SIZE, phoneSize]) {
    await page.setViewportSize(size);
    await page.screenshot({
      fullPage: true,
      path: path.join(
        OUTPUT_DIRECTORY,
        'pages',
        `${baseName}-${size.width}.png`,
      ),
    });
  }
}

/** Runs a scene in a new page and captures its last state. Returns its errors and console warnings. */
export async function captureScene(
  {area, name, runScene},
  {context, preview, ...helpers},
) {
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const problems = collectConsoleProblems(page);
  const captureStep = stepName => saveScreenshots(page, `${area}-${stepName}`);

  try {
    await runScene({
      ...helpers,
      page,
      app: createAppDriver(page, preview),
      captureStep,
      capturePage: pageName => savePageScreenshots(page, `${area}-${pageName}`),
    });
  } catch (error) {
    problems.push(error.message);
  }
  await captureStep(name);
  await page.close();
  return [...new Set(problems)];
}
