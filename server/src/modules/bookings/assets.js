import {createHash} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {extname} from 'node:path';
import {NotFoundError} from '../../errors.js';

const ASSETS_URL = new URL('../../../views/booking/public/', import.meta.url);
const CONTENT_TYPES = {
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
};

const contentsByName = new Map(
  readdirSync(ASSETS_URL).map(name => [
    name,
    readFileSync(new URL(name, ASSETS_URL)),
  ]),
);
const currentVersion = createHash('sha256')
  .update(Buffer.concat([...contentsByName.values()]))
  .digest('hex')
  .slice(0, 12);

export const ASSET_PATH = `/booking-assets/${currentVersion}`;
export const SCRIPT_NAMES = [...contentsByName.keys()].filter(
  name => extname(name) === '.js',
);

/** During a deployment another process can name another `version`, which is served but not cached. */
export function getAsset({version, name}) {
  if (!contentsByName.has(name)) {
    throw new NotFoundError('Asset', 'with that name');
  }
  return {
    content: contentsByName.get(name),
    headers: {
      'Content-Type': CONTENT_TYPES[extname(name)],
      'Cache-Control':
        version === currentVersion
          ? 'public, max-age=31536000, immutable'
          : 'no-store',
    },
  };
}
