import {connect} from 'node:net';
import {pipeline} from 'node:stream/promises';

/** Above clamd's default MaxScanTime of two minutes, after which it answers by itself. */
const IDLE_TIMEOUT_MS = 150_000;

/** The INSTREAM command of clamd(8): length-prefixed chunks, ended by a zero length. */
async function* encodeInstream(chunks) {
  yield 'zINSTREAM\0';
  for await (const chunk of chunks) {
    const lengthPrefix = Buffer.alloc(4);
    lengthPrefix.writeUInt32BE(chunk.length);
    yield Buffer.concat([lengthPrefix, chunk]);
  }
  yield Buffer.alloc(4);
}

function parseReply(reply) {
  if (/Heuristics\.(Limits|Encrypted)\.|size limit exceeded/.test(reply)) {
    return 'unscannable';
  }
  if (reply.includes(' FOUND\0')) {
    return 'infected';
  }
  if (reply === 'stream: OK\0') {
    return 'clean';
  }
  throw new Error(`Unexpected clamd reply ${JSON.stringify(reply)}`);
}

export function createClamdScanner({clamdHost, clamdPort}) {
  return {
    /** Resolves to `clean`, `infected` or `unscannable`. Rejects when clamd gives no verdict. */
    async scanFile(chunks) {
      const socket = connect({
        host: clamdHost,
        port: clamdPort,
        timeout: IDLE_TIMEOUT_MS,
        noDelay: true,
      });
      socket.on('timeout', () =>
        socket.destroy(new Error(`clamd was idle for ${IDLE_TIMEOUT_MS} ms`)),
      );
      try {
        const [replyChunks] = await Promise.all([
          socket.toArray(),
          pipeline(encodeInstream(chunks), socket, {end: false}),
        ]);
        return parseReply(replyChunks.join(''));
      } catch (error) {
        // clamd closes the connection in mid-stream when a file exceeds StreamMaxLength.
        if (error.code === 'EPIPE') {
          return 'unscannable';
        }
        throw error;
      } finally {
        socket.destroy();
      }
    },
  };
}
