import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createUrlField} from './links.js';

const EXPECTED_URLS = {
  ' example.com/work ': 'https://example.com/work',
  'HTTP://example.com': 'http://example.com',
  'ann@example.com': 'mailto:ann@example.com',
  'tel:+1-202-555-0142': 'tel:+1-202-555-0142',
};

for (const [text, expectedUrl] of Object.entries(EXPECTED_URLS)) {
  test(`createUrlField reads "${text}" as ${expectedUrl}`, () => {
    assert.equal(createUrlField().validateSync(text), expectedUrl);
  });
}

for (const text of [
  'javascript:alert(1)',
  'data:text/html,x',
  'our website',
  'ftp://example.com',
]) {
  test(`createUrlField rejects "${text}"`, () => {
    assert.equal(createUrlField().isValidSync(text), false);
  });
}
