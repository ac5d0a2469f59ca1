import { useEffect, useEffectEvent, useRef } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOffline } from '@/lib/connection';
import { runInBackground } from '@/lib/logging';
import { getServices } from '@/lib/services';
import { useIsAuthenticated, useMember } from '@/lib/session/sessionStore';

import { isReconciliationEnabled, verifyReceipts } from '../services/purchases';

/** Recovers interrupted purchases and missed renewals at launch, on reconnection and on return to the app. */
export function PurchaseSync(): null {
  const { tier } = useMember();
  const isAuthenticated = useIsAuthenticated();
  const isOffline = useIsOffline();
  const canReconcile = useIsAppActive() && isAuthenticated && !isOffline;
  const verifiedReceiptsRef = useRef<readonly string[]>([]);

  const reconcilePurchases = useEffectEvent(async () => {
    const { billing } = getServices();
    // It stays enabled after a lapse, which can be the result of a lost renewal notification.
    if (tier === 'vip') await isReconciliationEnabled.setValue(true);
    if (billing === null || !isReconciliationEnabled.getValue()) return;
    const receipts = await billing.restore();
    const newReceipts = receipts.filter((receipt) => !verifiedReceiptsRef.current.includes(receipt));
    await verifyReceipts(billing, newReceipts);
    verifiedReceiptsRef.current = receipts;
  });

  useEffect(() => {
    if (canReconcile) runInBackground('Reconciling store purchases', reconcilePurchases());
  }, [canReconcile]);
  return null;
}
