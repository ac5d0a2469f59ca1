import type { ComponentType } from 'react';

import { createApp, type AppProps } from '@/createApp';
import { createServices } from '@/createServices';
import { createFirebaseBackend } from '@/lib/backend/firebaseBackend';
import { initializeFirebase } from '@/lib/backend/firebaseClient';
import { parseEnvironment } from '@/lib/environment';

export function createProductionApp(): ComponentType<AppProps> {
  // Expo inlines only the variables that the code names in full.
  const { firebaseOptions, settings } = parseEnvironment({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_LINK_ORIGIN: process.env.EXPO_PUBLIC_LINK_ORIGIN,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  });
  const backend = createFirebaseBackend(() => initializeFirebase(firebaseOptions));

  return createApp(createServices(backend, settings));
}
