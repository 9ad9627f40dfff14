import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards a loopback port to `databaseUrl`, so that a test can simulate an outage. */
export async function startTcpProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const server = createServer((socket) => {
    const upstream = connect(target.port || DEFAULT_POSTGRES_PORT, target.hostname);
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });

  async function listen(port) {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  /** Destroys every connection and stops listening. */
  async function disconnect() {
    sockets.forEach((socket) => socket.destroy());
    await new Promise((resolve) => server.close(resolve));
  }

  await listen(0);
  const { port } = server.address();
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;
  return { url: url.href, disconnect, reconnect: () => listen(port), close: disconnect };
}
