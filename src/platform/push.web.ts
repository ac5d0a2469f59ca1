import type { PushService } from '@/lib/services/pushService';

/** The web build has no service worker, so it cannot receive pushes. */
export const devicePushService: PushService | null = null;
