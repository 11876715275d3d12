import assert from 'node:assert/strict';
import {test} from 'node:test';
import {splitQuotedText} from './quotedText.js';

for (const [description, text, expectedOwnText] of [
  [
    'a trailing quote and its attribution',
    'Yes\n\nOn 8 Jan 2027, Ann wrote:\n\n> Oak?\n>\n',
    'Yes',
  ],
  [
    'a wrapped attribution',
    'Yes\n\nOn 8 Jan 2027, Ann <ann@a.example>\nwrote:\n> Oak?',
    'Yes',
  ],
  ['a German attribution', 'Ja\n\nAm 08.01.2027 schrieb Ann:\n> Eiche?', 'Ja'],
  [
    'Outlook history',
    'Yes\n\n-----Original Message-----\nFrom: Ann\n\nOak?',
    'Yes',
  ],
  [
    'a quote, but not the sentence that introduces it',
    'The contract says:\n> Oak',
    'The contract says:',
  ],
  ['nothing from an answer below a quote', '> Oak?\nYes', '> Oak?\nYes'],
  ['nothing from a text that is all quote', '> Oak?', '> Oak?'],
]) {
  test(`splitQuotedText splits off ${description}`, () => {
    assert.equal(splitQuotedText(text).ownText, expectedOwnText);
  });
}
