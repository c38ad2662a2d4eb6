import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { formatError } from '../../scripts/lib/runCommand';

/** Returns `port` when it is free, or any free port when it is 0. */
export async function probePort(port: number): Promise<number> {
  try {
    const server = createServer().listen(port, '127.0.0.1');
    await once(server, 'listening');
    const address = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return address.port;
  } catch (cause) {
    throw new Error(
      `Cannot use port ${port} (${formatError(cause)}). Choose another: npm run dev -- --port NUMBER`,
      { cause },
    );
  }
}
