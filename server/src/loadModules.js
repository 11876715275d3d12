import {readdir} from 'node:fs/promises';

const MODULES_URL = new URL('modules/', import.meta.url);

/**
 * Imports each `modules/<name>/index.js`. Besides its public operations, an index may export
 * `registerRoutes(app, context)`, `jobs` (handlers by name), `cronSchedules` (by job name) and
 * `handleEventChange` (see `reportEventChange` in the calendar module).
 */
export async function loadModules() {
  const paths = await readdir(MODULES_URL, {recursive: true});
  const indexPaths = paths
    .filter(path => /^\w+[/\\]index\.js$/.test(path))
    .sort();
  return Promise.all(
    indexPaths.map(path => import(new URL(path, MODULES_URL))),
  );
}
