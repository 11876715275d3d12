import path from 'node:path';
import {collectConsoleProblems, createAppDriver} from '../preview/browser.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const DESKTOP_VIEWPORT = {width: 1440, height: 900};
const ACTION_TIMEOUT_MS = 15_000;

function waitForPaint(page) {
  return page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(resolve => requestIdleCallback(resolve, {timeout: 500}));
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
  });
}

/** Saves the app in every viewport and both themes, and ends in the first viewport. */
async function saveScreenshots(page, baseName, viewports) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({colorScheme});
    for (const viewport of viewports.toReversed()) {
      await page.setViewportSize(viewport);
      await waitForPaint(page);
      await page.screenshot({
        path: path.join(
          OUTPUT_DIRECTORY,
          `${viewport.width}x${viewport.height}`,
          `${baseName}-${colorScheme}.png`,
        ),
      });
    }
  }
}

/** Saves the whole of a public web page at desktop width and in every viewport. */
async function savePageScreenshots(page, baseName, viewports) {
  for (const viewport of [DESKTOP_VIEWPORT, ...viewports.toReversed()]) {
    await page.setViewportSize(viewport);
    await page.screenshot({
      fullPage: true,
      path: path.join(
        OUTPUT_DIRECTORY,
        'pages',
        `${baseName}-${viewport.width}.png`,
      ),
    });
  }
}

/** Runs a scene in a new page and captures its last state. Returns its errors and console warnings. */
export async function captureScene(
  {area, name, runScene},
  {context, preview, viewports, ...helpers},
) {
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const consoleProblems = collectConsoleProblems(page);
  const failures = [];
  let areErrorsAllowed = false;
  const captureStep = stepName =>
    saveScreenshots(page, `${area}-${stepName}`, viewports);

  try {
    await runScene({
      ...helpers,
      page,
      app: createAppDriver(page, preview),
      captureStep,
      allowErrors: () => {
        areErrorsAllowed = true;
      },
      capturePage: pageName =>
        savePageScreenshots(page, `${area}-${pageName}`, viewports),
    });
  } catch (error) {
    failures.push(error.message);
  }
  await captureStep(name);
  await page.close();
  return areErrorsAllowed
    ? failures
    : [...failures, ...new Set(consoleProblems)];
}
