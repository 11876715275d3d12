import {fileURLToPath} from 'node:url';
import {Eta} from 'eta';

const eta = new Eta({
  views: fileURLToPath(new URL('../views', import.meta.url)),
  cache: true,
});

/** Renders `server/views/<name>.eta`. `<%= %>` escapes HTML. */
export function renderView(name, data) {
  return eta.render(name, data);
}
