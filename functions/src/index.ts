import { defineList, defineSecret, defineString } from 'firebase-functions/params';

import { createFunctions } from './createFunctions';
import { createSmtpMailer } from './lib/mail/smtpMailer';
import { SERVER_FEATURES } from './serverFeatures';

const linkOrigin = defineString('LINK_ORIGIN');
const supportEmail = defineString('SUPPORT_EMAIL');
const mailSender = defineString('MAIL_SENDER');
const applicationId = defineString('APPLICATION_ID');
const appleTeamId = defineString('APPLE_TEAM_ID');
const appStoreUrl = defineString('APP_STORE_URL');
const androidCertificateFingerprints = defineList('ANDROID_CERTIFICATE_FINGERPRINTS');
const smtpUrl = defineSecret('SMTP_URL');
const emailCodeSecret = defineSecret('EMAIL_CODE_SECRET');

export = createFunctions({
  features: SERVER_FEATURES,
  secrets: [smtpUrl, emailCodeSecret],
  createProviders: () => ({
    settings: {
      linkOrigin: new URL(linkOrigin.value()).origin,
      supportEmail: supportEmail.value(),
      emailCodeSecret: emailCodeSecret.value(),
      applicationId: applicationId.value(),
      appleTeamId: appleTeamId.value(),
      appStoreUrl: appStoreUrl.value(),
      androidCertificateFingerprints: androidCertificateFingerprints.value(),
    },
    mailer: createSmtpMailer(smtpUrl.value(), mailSender.value()),
    pushService: null,
    paymentProcessor: null,
    billing: null,
  }),
});
