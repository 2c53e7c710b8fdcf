import net, {type Socket} from 'node:net';

import {LOOPBACK_HOST, listenOnPort} from './listenOnPort';

export interface TcpProxy {
  /** `targetUrl` with the proxy's host and port. */
  url: string;
  /** An outage drops the open connections and each new one. */
  setOutage(hasOutage: boolean): void;
  stop(): void;
}

/** Forwards a loopback port to `targetUrl`, so that a test can disconnect a service it does not own. */
export async function startTcpProxy(
  targetUrl: string,
  defaultPort?: number,
): Promise<TcpProxy> {
  const {hostname, port} = new URL(targetUrl);
  const clientSockets = new Set<Socket>();
  let hasOutage = false;

  const server = net.createServer({noDelay: true}, clientSocket => {
    if (hasOutage) {
      clientSocket.destroy();
      return;
    }
    const targetSocket = net.connect(Number(port || defaultPort), hostname);
    clientSockets.add(clientSocket);
    for (const socket of [clientSocket, targetSocket]) {
      socket.on('error', () => socket.destroy());
      socket.on('close', () => {
        clientSockets.delete(clientSocket);
        clientSocket.destroy();
        targetSocket.destroy();
      });
    }
    clientSocket.pipe(targetSocket).pipe(clientSocket);
  });
  const url = new URL(targetUrl);
  url.host = `${LOOPBACK_HOST}:${await listenOnPort(server)}`;

  function setOutage(value: boolean): void {
    hasOutage = value;
    if (hasOutage) {
      clientSockets.forEach(socket => socket.destroy());
    }
  }

  return {
    url: url.href,
    setOutage,
    stop() {
      setOutage(true);
      server.close();
    },
  };
}
