import { useFormatters } from '@/hooks/useFormatters';
import { useRemoteValue, type RemoteValue } from '@/hooks/useRemoteValue';
import { callFunction } from '@/lib/backend/callFunction';
import { getServices } from '@/lib/services';
import type { Billing, VipProduct } from '@/lib/services/billing';
import { getCapabilitiesContract } from '@domain/capabilities/contracts';
import type { Locale } from '@domain/locale';

export interface Storefront {
  billing: Billing;
  product: VipProduct;
}

async function loadStorefront(billing: Billing, locale: Locale): Promise<Storefront | null> {
  const { hasBilling } = await callFunction(getCapabilitiesContract, {});
  return hasBilling ? { billing, product: await billing.getProduct(locale) } : null;
}

/** The value is `null` unless the app can sell VIP and the server can verify the receipt. */
export function useStorefront(): RemoteValue<Storefront | null> {
  const { locale } = useFormatters();
  return useRemoteValue({
    valueKey: locale,
    subscribeToValue(onValue, onError) {
      const { billing } = getServices();
      if (billing === null) onValue(null);
      else loadStorefront(billing, locale).then(onValue, onError);
      return () => undefined;
    },
  });
}
