import {connect} from 'node:net';
import {promisify} from 'node:util';

/** Above clamd's default MaxScanTime of two minutes, after which it answers by itself. */
const IDLE_TIMEOUT_MS = 150_000;

/** The INSTREAM command of clamd(8): length-prefixed chunks, ended by a zero length. */
async function* encodeInstream(chunks) {
  yield 'zINSTREAM\0';
  for await (const chunk of chunks) {
    const lengthPrefix = Buffer.alloc(4);
    lengthPrefix.writeUInt32BE(chunk.length);
    yield lengthPrefix;
    yield chunk;
  }
  yield Buffer.alloc(4);
}

function parseReply({reply, socketError}) {
  // A file over StreamMaxLength can break the pipe before the reply is read.
  if (
    socketError?.code === 'EPIPE' ||
    /Heuristics\.(Limits|Encrypted)\.|size limit exceeded/.test(reply)
  ) {
    return 'unscannable';
  }
  if (reply.includes(' FOUND\0')) {
    return 'infected';
  }
  if (reply === 'stream: OK\0') {
    return 'clean';
  }
  throw (
    socketError ?? new Error(`Unexpected clamd reply ${JSON.stringify(reply)}`)
  );
}

/** Resolves to the reply and any socket error, since clamd can answer and close in mid-stream. */
async function requestScan(socket, chunks) {
  const writeToSocket = promisify(socket.write).bind(socket);
  const result = {reply: ''};
  socket.on('data', data => {
    result.reply += data;
  });
  socket.on('error', error => {
    result.socketError = error;
  });
  const closed = new Promise(resolve => socket.on('close', resolve));

  try {
    for await (const data of encodeInstream(chunks)) {
      await writeToSocket(data);
    }
  } catch (error) {
    socket.destroy(error);
  }
  await closed;
  return result;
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
      return parseReply(await requestScan(socket, chunks));
    },
  };
}
