import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {test} from 'node:test';
import MailComposer from 'nodemailer/lib/mail-composer';
import {createLogger} from '../logger.js';
import {
  createMessageParser,
  MAX_INLINE_PARSE_BYTES,
} from './createMessageParser.js';
import {parseMessage} from './parseMessage.js';

test('a large message gives the same result in the worker thread', async t => {
  const parser = createMessageParser(createLogger('silent'));
  t.after(parser.stop);
  const raw = await new MailComposer({
    from: 'Jonas Weber <jonas@weberhaus.example>',
    subject: 'Plans',
    text: 'Hello',
    attachments: [
      {filename: 'plans.bin', content: randomBytes(MAX_INLINE_PARSE_BYTES)},
      {filename: 'note.txt', content: 'Note'},
    ],
  })
    .compile()
    .build();

  const message = await parser.parseMessage(raw);

  assert.deepEqual(message, await parseMessage(raw));
});
