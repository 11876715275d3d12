import {move, transferableSymbol, valueSymbol} from 'piscina';
import {wrapInBuffer} from './createMessageParser.js';
import {parseMessage} from './parseMessage.js';

/** Leaves out `raw` and transfers the attachments, so that the main thread copies neither. */
export default async function runParserTask(bytes) {
  const message = await parseMessage(wrapInBuffer(bytes));
  const attachments = message.attachments.map(attachment => ({
    ...attachment,
    // A small Buffer shares its memory with others, and cannot be transferred.
    content: new Uint8Array(attachment.content),
  }));
  return move({
    [valueSymbol]: {...message, raw: null, attachments},
    [transferableSymbol]: attachments.map(({content}) => content.buffer),
  });
}
