import {readFileSync} from 'node:fs';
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

const stylesheets = new Map();

/** Returns `server/views/<name>.css`, for a page to inline. */
export function readStylesheet(name) {
  if (!stylesheets.has(name)) {
    stylesheets.set(
      name,
      readFileSync(new URL(`../views/${name}.css`, import.meta.url), 'utf8'),
    );
  }
  return stylesheets.get(name);
}
