import { useEffect } from 'react';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { logError } from '@/lib/logging';
import { raiseBrightness } from '@/platform/brightness';

let lastChange = Promise.resolve();

/** In sequence, so that a quick return to the Wallet never records full brightness as the value to restore. */
function enqueueChange(changeBrightness: () => Promise<void>): void {
  lastChange = lastChange
    .then(changeBrightness)
    .catch((error: unknown) => logError('Changing the brightness', error));
}

/** Full brightness while a QR code is in view. */
export function useRaisedBrightness(showsQrCode: boolean): void {
  const isRaised = useIsScreenVisible() && showsQrCode;
  useEffect(() => {
    if (!isRaised) return undefined;
    let restoreBrightness: (() => Promise<void>) | undefined;
    enqueueChange(async () => {
      restoreBrightness = await raiseBrightness();
    });
    return () => enqueueChange(async () => restoreBrightness?.());
  }, [isRaised]);
}
