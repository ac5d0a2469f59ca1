import type { Backend } from '../backend/backend';
import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { MediaStore } from './mediaStore';
import type { PushService } from './pushService';

export interface AppSettings {
  /** Origin of shared links and legal pages. */
  linkOrigin: string;
  /** Base URL of the HTTP functions. */
  functionsOrigin: string;
  supportEmail: string;
}

/** What an entry point hands to `createApp`. */
export interface AppServices {
  settings: AppSettings;
  backend: Backend;
  biometrics: Biometrics;
  billing: Billing | null;
  mediaStore: MediaStore;
  pushService: PushService | null;
}

let services: AppServices | null = null;

export function setServices(appServices: AppServices): void {
  services = appServices;
}

export function getServices(): AppServices {
  if (services === null) throw new Error('getServices was called before createApp.');
  return services;
}
