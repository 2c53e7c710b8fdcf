import {once} from 'node:events';
import type {AddressInfo, Server} from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves to the bound port. A `port` of 0 selects a free one. */
export async function listenOnPort(
  server: Server,
  port = 0,
  host = LOOPBACK_HOST,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}
