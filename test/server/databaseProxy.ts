import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback proxy to the test database that can drop traffic without closing. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  let isReachable = true;

  function trackSocket(socket: Socket): Socket {
    sockets.push(socket);
    return socket.on('error', () => socket.destroy());
  }

  const server = createServer({ allowHalfOpen: true }, socket => {
    trackSocket(socket);
    if (isReachable) socket.pipe(trackSocket(connect(target))).pipe(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href,
    /** The open connections stay open, and never carry data again. */
    silenceConnections(): void {
      for (const socket of sockets) socket.unpipe();
    },
    /** While false, new connections are silent from the start. */
    setReachable(value: boolean): void {
      isReachable = value;
    },
    async close(): Promise<void> {
      for (const socket of sockets) socket.destroy();
      await once(server.close(), 'close');
    },
  };
}
