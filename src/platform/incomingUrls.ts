import { addEventListener, getInitialURL } from 'expo-linking';

import { runInBackground } from '@/lib/logging';

/** Reports the URL that launched the app, then each URL that it receives while running. */
export function subscribeToUrls(onUrl: (url: string) => void): () => void {
  async function reportLaunchUrl(): Promise<void> {
    const url = await getInitialURL();
    if (url) onUrl(url);
  }
  runInBackground('Reading the launch URL', reportLaunchUrl());
  const subscription = addEventListener('url', ({ url }) => onUrl(url));
  return () => subscription.remove();
}
