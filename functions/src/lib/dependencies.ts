import type { App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import type { Billing } from './providers/billing';
import type { Mailer } from './providers/mailer';
import type { PaymentProcessor } from './providers/paymentProcessor';
import type { PushService } from './providers/pushService';

export interface ServerSettings {
  /** Origin of shared links, without a trailing slash. Its host is the passkey relying party id. */
  linkOrigin: string;
  supportEmail: string;
  /** HMAC key for emailed codes and link tokens. */
  emailCodeSecret: string;
  /** The iOS bundle identifier and the Android package name. */
  applicationId: string;
  appleTeamId: string;
  appStoreUrl: string;
  /** SHA-256 fingerprints of the Android signing certificates, as colon-separated hex. */
  androidCertificateFingerprints: string[];
}

/** What an entry point hands in. A `null` provider makes its feature fail closed. */
export interface Providers {
  settings: ServerSettings;
  mailer: Mailer;
  pushService: PushService | null;
  paymentProcessor: PaymentProcessor | null;
  billing: Billing | null;
}

export interface Dependencies extends Providers {
  firestore: Firestore;
  auth: Auth;
  getCurrentTime: () => Date;
}

export function createDependencies(
  app: App,
  createProviders: (firestore: Firestore) => Providers,
): Dependencies {
  const firestore = getFirestore(app);
  return { ...createProviders(firestore), firestore, auth: getAuth(app), getCurrentTime: () => new Date() };
}
