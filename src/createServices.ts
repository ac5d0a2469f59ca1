import type { Backend } from '@/lib/backend/backend';
import { serverMediaStore } from '@/lib/backend/serverMediaStore';
import type { AppServices, AppSettings } from '@/lib/services';
import { deviceBiometrics } from '@/platform/biometrics';
import { devicePushService } from '@/platform/push';

/** The production services. A store billing adapter replaces `billing: null`. */
export function createServices(backend: Backend, settings: AppSettings): AppServices {
  return {
    backend,
    settings,
    biometrics: deviceBiometrics,
    billing: null,
    mediaStore: serverMediaStore,
    pushService: devicePushService,
  };
}
