import { once } from 'node:events';
import { connect, createServer, type NetConnectOpts, type Socket } from 'node:net';

import { listenOnLoopback } from './loopback';

/** Forwards loopback connections to `target`, and simulates outages by resetting them. */
export async function startTcpProxy(target: NetConnectOpts) {
  const clients = new Set<Socket>();
  let isAvailable = true;

  const server = createServer((client) => {
    if (!isAvailable) return void client.resetAndDestroy();
    const upstream = connect(target);
    clients.add(client);
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.on('close', () => {
      clients.delete(client);
      upstream.destroy();
    });
    client.setNoDelay().pipe(upstream.setNoDelay()).pipe(client);
  });
  const host = await listenOnLoopback(server);

  function beginOutage() {
    isAvailable = false;
    for (const client of clients) client.destroy();
  }

  function endOutage() {
    isAvailable = true;
  }

  async function close() {
    beginOutage();
    await once(server.close(), 'close');
  }

  return { host, beginOutage, endOutage, close };
}
