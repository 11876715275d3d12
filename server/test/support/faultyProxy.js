import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** Forwards TCP to `targetPort` on loopback, and drops one connection once `byteLimit` bytes have come back. */
export async function startFaultyProxy(targetPort, byteLimit) {
  let remainingBytes = byteLimit;
  const listener = createServer({noDelay: true}, client => {
    const target = connect({
      port: targetPort,
      host: '127.0.0.1',
      noDelay: true,
    });
    const dropConnection = () =>
      [client, target].forEach(socket => socket.destroy());
    client.on('error', dropConnection).pipe(target);
    target.on('error', dropConnection).pipe(client);
    target.on('data', chunk => {
      remainingBytes -= chunk.length;
      if (remainingBytes <= 0) {
        remainingBytes = Infinity;
        dropConnection();
      }
    });
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return {port: listener.address().port, stop: () => listener.close()};
}
