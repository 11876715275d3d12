import {gzipSync} from 'node:zlib';
import AxeBuilder from '@axe-core/playwright';
import {WEBSITE_DESIGNS} from '@firmpost/common/schemas/websites';
import {
  LONG_WEBSITE,
  SAMPLE_WEBSITE,
  publishWebsite,
} from '../dev/samples/websites.js';
import {expect, test} from './fixtures.js';

const MAX_COMPRESSED_BYTES = 100_000;
const MARKUP = '<img src=x onerror=alert(1)> "&amp;" </title>';

async function openSite({page, server}, content) {
  const {directUrl} = await publishWebsite(
    server,
    await server.createOwner(),
    content,
  );
  return page.goto(directUrl);
}

for (const design of Object.keys(WEBSITE_DESIGNS)) {
  test.describe(`the ${design} design`, () => {
    test('has no accessibility violation', async ({page, server}) => {
      await openSite({page, server}, {...SAMPLE_WEBSITE, design});

      expect((await new AxeBuilder({page}).analyze()).violations).toEqual([]);
    });

    test('fits the longest text from 320 to 1440 pixels', async ({
      page,
      server,
    }) => {
      await openSite({page, server}, {...LONG_WEBSITE, design});

      for (const width of [320, 820, 1440]) {
        await page.setViewportSize({width, height: 800});
        expect(
          await page.locator('html').evaluate(root => root.scrollWidth),
        ).toBe(width);
      }
    });

    test('is under 100 KB compressed', async ({page, server}) => {
      const response = await openSite(
        {page, server},
        {...LONG_WEBSITE, design},
      );

      expect(gzipSync(await response.body()).length).toBeLessThan(
        MAX_COMPRESSED_BYTES,
      );
    });

    test('shows typed markup as text', async ({page, server}) => {
      await openSite(
        {page, server},
        {design, businessName: MARKUP, tagline: MARKUP, about: MARKUP},
      );

      await expect(page.locator('.brand, h1, .prose')).toHaveText([
        MARKUP,
        MARKUP,
        MARKUP,
      ]);
      await expect(page.locator('img')).toHaveCount(0);
    });
  });
}
