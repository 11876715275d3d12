import assert from 'node:assert/strict';
import {test} from 'node:test';
import {getInitials} from './initials.js';

for (const [name, expected] of [
  ['Maya Anne Lind', 'ML'],
  ['Dr. Maya Lind', 'ML'],
  ['Drew Lind', 'DL'],
  ['Dr.', 'D'],
  ['maya.lind@harborpine.example', 'ML'],
  ['', '?'],
]) {
  test(`getInitials(${JSON.stringify(name)}) is ${expected}`, () => {
    assert.equal(getInitials(name), expected);
  });
}
