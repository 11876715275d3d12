import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readdirSync, readFileSync} from 'node:fs';
import {validationMessages} from './index.js';

test('every message key that a schema uses has a text', () => {
  const directoryUrl = new URL('../schemas/', import.meta.url);
  const source = readdirSync(directoryUrl)
    .map(name => readFileSync(new URL(name, directoryUrl), 'utf8'))
    .join('');

  const keys = [...source.matchAll(/'validation\.(\w+)'/g)].map(
    ([, key]) => key,
  );

  assert.deepEqual(
    keys.filter(key => !validationMessages[key]),
    [],
  );
});
