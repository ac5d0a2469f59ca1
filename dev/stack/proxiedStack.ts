import { createDevEnvironment, type DevEnvironment, type PortName } from '../environment';
import { startTcpProxy, type TcpProxy } from './tcpProxy';

const PROXY_PORT_DISTANCE = 601;

export interface ProxiedStack extends Record<'auth' | 'firestore' | 'functions', TcpProxy> {
  /** The app derives its backend ports from its own, so one opened here uses the proxies. */
  webOrigin: string;
  /** Running totals of Firestore's listen stream. */
  traffic: { documentCount: number; listenerCount: number; unansweredCount: number };
  closeProxies: () => void;
}

export async function startProxiedStack(environment: DevEnvironment): Promise<ProxiedStack> {
  const { getPort, webOrigin } = createDevEnvironment(environment.portOffset + PROXY_PORT_DISTANCE);
  const traffic = { documentCount: 0, listenerCount: 0, unansweredCount: 0 };

  function countMessages(chunk: Buffer): void {
    const countOccurrences = (text: string): number => chunk.toString().split(text).length - 1;
    traffic.documentCount += countOccurrences('"documentChange"');
    traffic.unansweredCount += countOccurrences('addTarget') - countOccurrences('"CURRENT"');
    traffic.listenerCount += countOccurrences('addTarget') - countOccurrences('removeTarget');
  }

  const startProxy = (name: PortName, onData?: (chunk: Buffer) => void): Promise<TcpProxy> =>
    startTcpProxy({ targetPort: environment.getPort(name), listenPort: getPort(name), onData });
  const proxies = {
    web: await startProxy('web'),
    auth: await startProxy('auth'),
    functions: await startProxy('functions'),
    firestore: await startProxy('firestore', countMessages),
  };
  return {
    ...proxies,
    webOrigin,
    traffic,
    closeProxies: () => Object.values(proxies).forEach((proxy) => proxy.closeProxy()),
  };
}
