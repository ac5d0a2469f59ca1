import { useEffectEvent, useLayoutEffect } from 'react';

import { subscribeToUrls } from '@/platform/incomingUrls';

/**
 * Calls `onUrl` once for the launch URL and once for each later one. The navigator may not be ready yet.
 * Precondition: the component is in the `appOverlays` slot, which mounts once.
 */
export function useIncomingUrl(onUrl: (url: string) => void): void {
  const handleUrl = useEffectEvent(onUrl);
  // A layout effect runs before the effect in which the navigator rewrites the browser's address.
  useLayoutEffect(() => subscribeToUrls((url) => handleUrl(url)), []);
}
