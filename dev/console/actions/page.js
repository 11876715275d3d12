import {readdirSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import path from 'node:path';

const PUBLIC_DIRECTORY = path.join(import.meta.dirname, '../public');
const CONTENT_TYPES = {
  '.html': 'text/html',
  '.css': 'text/css',
  '.js': 'text/javascript',
};

export function registerActions(app) {
  const filePaths = readdirSync(PUBLIC_DIRECTORY, {recursive: true})
    .filter(filePath => path.extname(filePath) in CONTENT_TYPES)
    .sort();

  for (const filePath of filePaths) {
    app.get(
      filePath === 'index.html' ? '/' : `/${filePath}`,
      (request, reply) => {
        reply.type(`${CONTENT_TYPES[path.extname(filePath)]}; charset=utf-8`);
        return readFile(path.join(PUBLIC_DIRECTORY, filePath));
      },
    );
  }

  app.get('/api/panels', () => ({
    items: filePaths.filter(filePath => filePath.startsWith('panels/')),
  }));
}
