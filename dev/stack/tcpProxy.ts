import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '../environment';

interface TcpProxyOptions {
  targetPort: number;
  /** Defaults to any free port. */
  listenPort?: number;
  roundTripMs?: number;
  /** Sees the bytes of both directions. */
  onData?: (chunk: Buffer) => void;
}

export interface TcpProxy {
  port: number;
  /** Blocking drops the open connections and refuses new ones. */
  setBlocked: (isBlocked: boolean) => void;
  closeProxy: () => void;
}

/** A loopback proxy that adds latency or outages. */
export async function startTcpProxy({
  targetPort,
  listenPort = 0,
  roundTripMs = 0,
  onData,
}: TcpProxyOptions): Promise<TcpProxy> {
  const sockets = new Set<Socket>();
  let isBlocked = false;

  function forwardData(source: Socket, destination: Socket): void {
    sockets.add(source);
    source.setNoDelay();
    source.on('data', (chunk) => {
      onData?.(chunk);
      setTimeout(() => destination.write(chunk), roundTripMs / 2);
    });
    source.on('close', () => setTimeout(() => destination.end(), roundTripMs / 2));
    source.on('error', () => destination.destroy());
  }

  function setBlocked(value: boolean): void {
    isBlocked = value;
    if (isBlocked) sockets.forEach((socket) => socket.destroy());
  }

  const server = createServer((clientSocket) => {
    if (isBlocked) {
      clientSocket.destroy();
      return;
    }
    const targetSocket = connect(targetPort, LOOPBACK_HOST);
    forwardData(clientSocket, targetSocket);
    forwardData(targetSocket, clientSocket);
  });
  await once(server.listen(listenPort, LOOPBACK_HOST), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    setBlocked,
    closeProxy() {
      server.close();
      setBlocked(true);
    },
  };
}
