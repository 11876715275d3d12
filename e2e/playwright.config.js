import {defineConfig} from '@playwright/test';
import {findChromium} from '../dev/preview/browser.js';

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  // Each worker starts its own server and bundler.
  workers: 1,
  timeout: 120_000,
  expect: {timeout: 30_000},
  use: {
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
  },
});
