import {once} from 'node:events';
import {createReadStream} from 'node:fs';
import {createServer} from 'node:http';
import path from 'node:path';
import Metro from 'metro';
import metroConfig from './metro.config.cjs';

// app.html loads the bundle from this path.
const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=true';
const METRO_PATH_PATTERN = /^\/assets\/|\.(bundle|map)$/;

// Every other path is a screen of the app, or a deep link such as /sign-in.
const APP_PAGE = 'dev/preview/public/app.html';
const STATIC_FILES = {
  '/': 'dev/preview/public/frame.html',
  '/logo.svg': 'src/assets/logo.svg',
  '/editor.css':
    'node_modules/react-native-enriched-html/lib/module/web/EnrichedText.css',
  '/fonts/icons.ttf':
    'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
  '/fonts/inter.woff2':
    'node_modules/@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
};
const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.ttf': 'font/ttf',
  '.woff2': 'font/woff2',
};

function sendFile(response, filePath) {
  response.setHeader('Content-Type', CONTENT_TYPES[path.extname(filePath)]);
  createReadStream(path.join(metroConfig.projectRoot, filePath)).pipe(response);
}

function createReporter(onProgress) {
  return {
    update(event) {
      if (event.type === 'bundle_transform_progressed') {
        onProgress?.(event);
      } else if (event.type === 'bundling_error') {
        console.error(event.error.message);
      }
    },
  };
}

/**
 * Serves the app on loopback through react-native-web. Resolves with
 * `{url, appUrl, close}` once the first bundle is built.
 * `onProgress` receives `{transformedFileCount, totalFileCount}`.
 */
export async function startPreviewServer({
  port = 0,
  apiUrl,
  consoleUrl,
  watch = false,
  onProgress,
}) {
  const metro = await Metro.createConnectMiddleware(
    {...metroConfig, reporter: createReporter(onProgress)},
    {watch},
  );
  const configScript = `window.previewConfig = ${JSON.stringify({apiUrl, consoleUrl})};`;
  const server = createServer((request, response) => {
    const [pathname] = request.url.split('?');
    if (METRO_PATH_PATTERN.test(pathname)) {
      metro.middleware(request, response, () => response.writeHead(404).end());
    } else if (pathname === '/config.js') {
      response.setHeader('Content-Type', 'text/javascript').end(configScript);
    } else {
      sendFile(response, STATIC_FILES[pathname] ?? APP_PAGE);
    }
  });

  async function closeServer() {
    server.close();
    server.closeAllConnections();
    await metro.end();
  }

  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${server.address().port}`;
    const bundleResponse = await fetch(url + BUNDLE_PATH);
    await bundleResponse.body.cancel();
    if (!bundleResponse.ok) {
      throw new Error(
        `Metro answered ${bundleResponse.status} for ${BUNDLE_PATH}`,
      );
    }
    return {url, appUrl: `${url}/app`, close: closeServer};
  } catch (error) {
    await closeServer();
    throw error;
  }
}
