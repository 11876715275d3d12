import {defineConfig} from '@playwright/test';
import {findChromium} from '../dev/preview/browser.js';

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  // Each worker starts its own server and bundler.
  workers: 1,
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 15_000,
    viewport: {width: 390, height: 844},
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
  },
});
