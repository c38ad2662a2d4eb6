import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { Client } from 'pg';

/** Starts a TCP proxy to `databaseUrl` that simulates an outage without touching PostgreSQL. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set();
  let isAvailable = true;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function startOutage() {
    isAvailable = false;
    sockets.forEach((socket) => socket.destroy());
  }

  function endOutage() {
    isAvailable = true;
  }

  function stopProxy() {
    startOutage();
    proxy.close();
  }

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.address().port);
  return { url: url.href, startOutage, endOutage, stopProxy };
}
