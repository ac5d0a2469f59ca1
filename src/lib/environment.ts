import type { FirebaseOptions } from 'firebase/app';

import { FUNCTIONS_REGION } from '@domain/region';

import type { AppSettings } from './services';

type SettingName =
  `EXPO_PUBLIC_${'FIREBASE_API_KEY' | 'FIREBASE_PROJECT_ID' | 'FIREBASE_APP_ID' | 'LINK_ORIGIN' | 'SUPPORT_EMAIL'}`;

function assertComplete(
  environment: Record<SettingName, unknown>,
): asserts environment is Record<SettingName, string> {
  const missingNames = Object.entries(environment).flatMap(([name, value]) => (value ? [] : [name]));
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
}

/** Universal links and passkeys work only over HTTPS. */
function parseLinkOrigin(text: string): string {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url?.protocol !== 'https:')
    throw new Error(`EXPO_PUBLIC_LINK_ORIGIN must be an https:// URL; received "${text}".`);
  return url.origin;
}

export function parseEnvironment(environment: Record<SettingName, unknown>): {
  firebaseOptions: FirebaseOptions;
  settings: AppSettings;
} {
  assertComplete(environment);
  const projectId = environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  return {
    firebaseOptions: {
      projectId,
      apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
      appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    settings: {
      linkOrigin: parseLinkOrigin(environment.EXPO_PUBLIC_LINK_ORIGIN),
      functionsOrigin: `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
      supportEmail: environment.EXPO_PUBLIC_SUPPORT_EMAIL,
    },
  };
}
