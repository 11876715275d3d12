import assert from 'node:assert/strict';
import {test} from 'node:test';
import {composeSignedMessage} from './composeSignedMessage.js';

test('composeSignedMessage rejects an invalid key instead of returning unsigned mail', async () => {
  const signingKey = {
    signingDomain: 'firmpost.example',
    selector: 'firmpost',
    privateKey: 'not a key',
  };

  await assert.rejects(
    composeSignedMessage(
      {from: 'a@firmpost.example', text: 'Hello'},
      signingKey,
    ),
    /DKIM signing failed/,
  );
});
