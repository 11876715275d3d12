import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  createIdField,
  createListField,
  createSingleLineField,
  isEmailAddress,
} from './fields.js';

for (const address of [
  'a@b.example',
  "o'brien+tag@mail.b-c.example",
  'A.B@XN--BCHER-KVA.EXAMPLE',
]) {
  test(`isEmailAddress accepts ${address}`, () => {
    assert.equal(isEmailAddress(address), true);
  });
}

for (const address of [
  '',
  'a',
  'a@b',
  'a@@b.example',
  'a..b@c.example',
  'a@-b.example',
  'a@b.example\n',
  'A <a@b.example>',
  null,
]) {
  test(`isEmailAddress rejects ${JSON.stringify(address)}`, () => {
    assert.equal(isEmailAddress(address), false);
  });
}

test('a single-line field trims, and accepts any script', () => {
  assert.equal(
    createSingleLineField().validateSync(' Küche 台所 🪵 '),
    'Küche 台所 🪵',
  );
});

for (const character of ['\n', '\r', '\0', '\u0085', '\u2028']) {
  test(`a single-line field rejects code point ${character.codePointAt(0)}`, () => {
    assert.equal(createSingleLineField().isValidSync(`a${character}b`), false);
  });
}

test('a list field rejects an oversized list without validating all of it', () => {
  const field = createListField(createIdField(), 2, 'too long');

  assert.throws(
    () => field.validateSync(Array(1000).fill('x'), {abortEarly: false}),
    ({errors}) => errors.includes('too long') && errors.length === 4,
  );
});
