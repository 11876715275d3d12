import path from 'node:path';
import {collectConsoleProblems, createAppDriver} from '../preview/browser.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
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
    });
  } catch (error) {
    problems.push(error.message);
  }
  await captureStep(name);
  await page.close();
  return [...new Set(problems)];
}
