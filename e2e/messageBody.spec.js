import {once} from 'node:events';
import {createServer} from 'node:http';
import {createHostileHtml} from '../server/test/support/hostileHtml.js';
import {expect, test as baseTest} from './fixtures.js';

/** Adds `remoteHost`, a loopback server that records the paths requested from it. */
const test = baseTest.extend({
  async remoteHost({page}, use) {
    const requestedPaths = [];
    const httpServer = createServer((request, response) => {
      requestedPaths.push(request.url);
      response.end();
    });
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    await use({
      url: `http://127.0.0.1:${httpServer.address().port}`,
      requestedPaths,
    });
    await page.close();
    httpServer.closeAllConnections();
    httpServer.close();
  },

  /** Delivers `html` to a new owner, opens it, and returns the body's frame. */
  async openMessage({app, page, server}, use) {
    await use(async html => {
      const owner = await server.createOwner();
      await server.sendInboundMessage({
        from: 'news@sender.example',
        to: owner.address,
        subject: 'Newsletter',
        html,
      });
      await app.openApp(owner);
      await page.getByRole('button', {name: /, Newsletter,/}).click();
      const frame = page.frameLocator('iframe');
      await frame.getByText('Hello').waitFor();
      return frame;
    });
  },
});

/** Returns the WCAG contrast ratio between the element's text and its nearest opaque background. */
function measureContrast(element) {
  const getStyle = node =>
    element.ownerDocument.defaultView.getComputedStyle(node);
  const getLuminance = color => {
    const [red, green, blue] = color
      .match(/\d+/g)
      .map(value => value / 255)
      .map(value =>
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
      );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
  };
  let ancestor = element;
  while (getStyle(ancestor).backgroundColor === 'rgba(0, 0, 0, 0)') {
    ancestor = ancestor.parentElement;
  }
  const ratio =
    getLuminance(getStyle(element).color) /
    getLuminance(getStyle(ancestor).backgroundColor);
  return Math.max(ratio, 1 / ratio);
}

test('mail with scripts, forms and remote content runs nothing and makes no request', async ({
  page,
  openMessage,
  remoteHost,
}) => {
  const frame = await openMessage(createHostileHtml(remoteHost.url));
  await page.waitForLoadState('networkidle');

  expect(await page.evaluate(() => globalThis.hasRunScript)).toBeUndefined();
  await expect(frame.locator('form, input, iframe, script')).toHaveCount(0);
  expect(remoteHost.requestedPaths).toEqual([]);
});

test('Show loads remote images and nothing else', async ({
  app,
  openMessage,
  remoteHost,
}) => {
  const {url} = remoteHost;
  await openMessage(`<link rel="stylesheet" href="${url}/style.css"><img src="${url}/image.png">
    <p style="background:url(${url}/css-image.png)">Hello</p>`);

  await app.pressControl('Show');

  await expect
    .poll(() => remoteHost.requestedPaths.toSorted())
    .toEqual(['/css-image.png', '/image.png']);
});

test('a wide newsletter is scaled to fit the screen', async ({
  page,
  openMessage,
}) => {
  const frame = await openMessage(
    '<table width="900"><tr><td>Hello</td><td align="right">Right edge</td></tr></table>',
  );
  const frameBox = await page.locator('iframe').boundingBox();

  await expect
    .poll(async () => {
      const {x, width} = await frame.getByText('Right edge').boundingBox();
      return x + width;
    })
    .toBeLessThanOrEqual(frameBox.x + frameBox.width);
});

test.describe('in the dark theme', () => {
  test.use({colorScheme: 'dark'});

  for (const html of [
    '<p>Hello</p>',
    '<p style="color:#111">Hello</p>',
    '<div style="background:#fff">Hello</div>',
  ]) {
    test(`${html} is readable`, async ({openMessage}) => {
      const frame = await openMessage(html);

      expect(
        await frame.getByText('Hello').evaluate(measureContrast),
      ).toBeGreaterThan(4.5);
    });
  }
});
