import {existsSync} from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Chromium logs every error response, the tools turn on reduced motion, and the rest come from react-native-web.
const BROWSER_ONLY_MESSAGES = [
  /^Failed to load resource/,
  /^Accessing element\.ref was removed/,
  /Reduced motion setting is enabled/,
  /^props\.pointerEvents is deprecated/,
  /`useNativeDriver` is not supported/,
  /^BackHandler is not supported on web/,
];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
export function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    CHROMIUM_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}

/** Drives the app in a Playwright `page`. Names are exact accessibility labels. */
export function createAppDriver(page, preview) {
  const getControl = (name, role = 'button') =>
    page.getByRole(role, {name, exact: true}).last();
  const getField = label => getControl(label, 'textbox');
  const getText = text => page.getByText(text).filter({visible: true}).first();

  return {
    getControl,
    getField,
    getText,
    pressControl: (name, role) => getControl(name, role).click(),
    fillField: (label, text) => getField(label).fill(text),
    fillEditor: (label, text) =>
      getControl(label, 'group').locator('[contenteditable]').fill(text),
    waitForText: text => getText(text).waitFor(),

    /** Starts the app on an empty device, signed in if `user` has a `session`. */
    async openApp(user) {
      await page.goto(`${preview.url}/config.js`);
      await page.evaluate(session => {
        globalThis.localStorage.clear();
        if (session) {
          const {refreshToken, ...storedSession} = session;
          globalThis.localStorage.setItem('refreshToken', refreshToken);
          globalThis.localStorage.setItem(
            'session',
            JSON.stringify(storedSession),
          );
        }
      }, user?.session);
      await page.goto(preview.appUrl);
    },
  };
}

/** Returns an array that collects the uncaught errors and console warnings of `page`. */
export function collectConsoleProblems(page) {
  const problems = [];
  page.on('pageerror', error => problems.push(error.message));
  page.on('console', message => {
    const text = message.text();
    if (
      ['error', 'warning'].includes(message.type()) &&
      !BROWSER_ONLY_MESSAGES.some(pattern => pattern.test(text))
    ) {
      problems.push(text);
    }
  });
  return problems;
}
