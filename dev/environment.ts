import { FUNCTIONS_REGION } from '@domain/region';

export const PROJECT_ID = 'demo-mimoza';
export const LOOPBACK_HOST = '127.0.0.1';
export const SUPPORT_EMAIL = 'hello@mimoza.example';

export const DEV_STRIP_HEIGHT = 24;

export const DEFAULT_PORTS = {
  web: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 1025,
  inbox: 1080,
  hub: 4400,
  logging: 4500,
  firestoreWebsocket: 9150,
  inspector: 9229,
  eventarc: 9299,
  tasks: 9499,
};
export type PortName = keyof typeof DEFAULT_PORTS;

/** The addresses of one local stack. Stacks with different port offsets run side by side. */
export interface DevEnvironment {
  /** The name under which a browser or phone reaches this computer. */
  publicHost: string;
  portOffset: number;
  getPort: (name: PortName) => number;
  webOrigin: string;
  functionsOrigin: string;
  inboxOrigin: string;
}

export function createDevEnvironment(portOffset: number, publicHost = 'localhost'): DevEnvironment {
  const getPort = (name: PortName): number => DEFAULT_PORTS[name] + portOffset;
  return {
    publicHost,
    portOffset,
    getPort,
    webOrigin: `http://${publicHost}:${getPort('web')}`,
    functionsOrigin: `http://${publicHost}:${getPort('functions')}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
    inboxOrigin: `http://localhost:${getPort('inbox')}`,
  };
}
