import {once} from 'node:events';
import {createServer, request as createRequest} from 'node:http';
import {connect} from 'node:net';
import {server} from './server';

const openProxies = [];

afterEach(() => openProxies.splice(0).forEach(proxy => proxy.closeProxy()));

function forwardRequest(request, onResponse) {
  const {method, headers} = request;
  const upstreamRequest = createRequest(
    server.apiUrl + request.url,
    {method, headers, agent: false},
    onResponse,
  );
  upstreamRequest.on('error', () => request.socket.destroy());
  request.pipe(upstreamRequest);
}

function createStatusFault(status) {
  return (request, response, onDone) => {
    response.writeHead(status).end();
    onDone();
  };
}

/** What can happen to a request. Each calls `onDone` once the server has had its part. */
const FAULTS = {
  dropRequest(request, response, onDone) {
    response.destroy();
    onDone();
  },
  dropResponse(request, response, onDone) {
    forwardRequest(request, upstreamResponse => {
      upstreamResponse.resume();
      FAULTS.dropRequest(request, response, onDone);
    });
  },
  holdRequest: (request, response, onDone) => onDone(request),
  holdResponse(request, response, onDone) {
    forwardRequest(request, upstreamResponse =>
      upstreamResponse.resume().on('end', onDone),
    );
  },
  rejectRequest: createStatusFault(400),
  failRequest: createStatusFault(500),
};

function passRequest(request, response) {
  forwardRequest(request, upstreamResponse => {
    response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
    upstreamResponse.pipe(response);
  });
}

function passUpgrade(request, socket) {
  const {hostname, port} = new URL(server.apiUrl);
  const upstreamSocket = connect(port, hostname);
  const headerLines = Object.entries(request.headers).map(
    ([name, value]) => `${name}: ${value}\r\n`,
  );
  upstreamSocket.write(
    `GET ${request.url} HTTP/1.1\r\n${headerLines.join('')}\r\n`,
  );
  socket.pipe(upstreamSocket).pipe(socket);
  upstreamSocket.on('error', () => socket.destroy());
  socket
    .on('error', () => socket.destroy())
    .on('close', () => upstreamSocket.destroy());
}

/** Starts a loopback proxy in front of the test server. It closes after the test. */
export async function startProxy() {
  const sockets = new Set();
  let activeFault = null;

  const findFault = request =>
    activeFault?.pattern.test(`${request.method} ${request.url}`)
      ? activeFault
      : null;

  const httpServer = createServer((request, response) => {
    const fault = findFault(request);
    return fault
      ? FAULTS[fault.name](request, response, fault.onDone)
      : passRequest(request, response);
  });
  httpServer.on('upgrade', (request, socket) =>
    findFault(request) ? socket.destroy() : passUpgrade(request, socket),
  );
  httpServer.on('connection', socket => sockets.add(socket));
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    apiUrl: `http://127.0.0.1:${httpServer.address().port}`,
    /** Applies the fault `name` to requests whose "METHOD /path" matches, and resolves after the first. `holdRequest` resolves to that request. */
    setFault: (name, pattern = /./) =>
      new Promise(resolve => {
        activeFault = {name, pattern, onDone: resolve};
      }),
    clearFault() {
      activeFault = null;
    },
    dropConnections: () => sockets.forEach(socket => socket.destroy()),
    closeProxy() {
      httpServer.close();
      proxy.dropConnections();
    },
  };
  openProxies.push(proxy);
  return proxy;
}
