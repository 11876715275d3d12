import createFastify from 'fastify';
import {importDirectory} from '../harness/importDirectory.js';

const MAX_BODY_BYTES = 100 * 1024 * 1024;

/** Serves the console. Each file in `actions/` exports `registerActions(app, devServer)`. */
export async function startConsole(devServer, port) {
  const app = createFastify({
    bodyLimit: MAX_BODY_BYTES,
    forceCloseConnections: true,
  });
  for (const {registerActions} of await importDirectory(
    new URL('actions/', import.meta.url),
  )) {
    registerActions(app, devServer);
  }
  const url = await app.listen({host: '127.0.0.1', port});
  return {url, stop: () => app.close()};
}
