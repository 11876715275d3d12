import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {after} from 'node:test';

/** Forwards TCP to `targetPort`. While it is not open, the service behind it appears stopped. */
export async function startTcpGate(targetPort) {
  const clients = new Set();
  let isOpen = true;

  const listener = createServer(
    {noDelay: true, allowHalfOpen: true},
    client => {
      if (!isOpen) {
        client.destroy();
        return;
      }
      const target = connect({
        port: targetPort,
        host: '127.0.0.1',
        noDelay: true,
      });
      clients.add(client);
      client.on('error', () => target.destroy()).pipe(target);
      target.on('error', () => client.destroy()).pipe(client);
      client.on('close', () => {
        clients.delete(client);
        target.destroy();
      });
    },
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  function setOpen(value) {
    isOpen = value;
    clients.forEach(client => client.destroy());
  }

  after(() => {
    setOpen(false);
    listener.close();
  });
  return {port: listener.address().port, setOpen};
}
