import type { Firestore } from 'firebase-admin/firestore';

import type { Providers } from '@server/lib/dependencies';
import { createSmtpMailer } from '@server/lib/mail/smtpMailer';

import { LOOPBACK_HOST, SUPPORT_EMAIL, type DevEnvironment } from '../environment';
import { createFakeStoreVerifier } from './billing';
import { createFakePaymentProcessor } from './payments';
import { createFakePushSender } from './push';

export function createDevProviders(firestore: Firestore, environment: DevEnvironment): Providers {
  return {
    settings: {
      linkOrigin: environment.webOrigin,
      supportEmail: SUPPORT_EMAIL,
      emailCodeSecret: 'dev-email-code-secret',
      applicationId: 'club.mimoza.app',
      appleTeamId: 'DEVTEAM123',
      appStoreUrl: 'https://apps.apple.com/app/id0000000000',
      androidCertificateFingerprints: [Array.from({ length: 32 }, () => 'AB').join(':')],
    },
    mailer: createSmtpMailer(
      `smtp://${LOOPBACK_HOST}:${environment.getPort('smtp')}?ignoreTLS=true`,
      SUPPORT_EMAIL,
    ),
    pushService: createFakePushSender(firestore, environment),
    paymentProcessor: createFakePaymentProcessor(firestore, environment),
    billing: createFakeStoreVerifier(firestore, environment),
  };
}
