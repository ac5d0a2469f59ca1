import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layoutStyles, Row } from '@/components/Layout';
import { MutationButton } from '@/components/MutationButton';
import { Hint, Notice } from '@/components/Notice';
import { useMutation } from '@/hooks/useMutation';
import { isConnectionError } from '@/lib/errors';
import { showToast } from '@/lib/overlays/toast';
import { runSystemPrompt } from '@/lib/systemPrompt';
import type { Subscription } from '@domain/vip/subscription';

import type { Storefront } from '../core/useStorefront';
import { requestPurchase, restorePurchases, verifyReceipts } from '../services/purchases';

export function PurchaseFooter({ billing, product }: Storefront): ReactNode {
  const { t } = useTranslation();
  const [unverifiedReceipt, setUnverifiedReceipt] = useState<string | null>(null);

  async function purchaseVip(): Promise<void> {
    const receipt = unverifiedReceipt ?? (await requestPurchase(billing));
    if (receipt === null) return;
    const isActive = await verifyReceipts(billing, [receipt]).catch((error: unknown) => {
      setUnverifiedReceipt(isConnectionError(error) ? receipt : null);
      throw error;
    });
    setUnverifiedReceipt(null);
    if (isActive) showToast(t('vip.purchased'));
    else showToast(t('vip.noSubscription'), 'error');
  }
  const mutation = useMutation(purchaseVip, { errorDisplay: 'inline' });

  if (unverifiedReceipt !== null) {
    return (
      <>
        <Notice tone="warning" message={t('vip.unverified')} />
        <MutationButton mutation={mutation} label={t('common.retry')} />
      </>
    );
  }
  return (
    <>
      <Notice message={mutation.errorMessage} />
      <Row gap="xl">
        <View accessible style={layoutStyles.shrink}>
          <AppText variant="figure">{product.formattedPrice}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(`vip.periods.${product.period}`)}
          </AppText>
        </View>
        <MutationButton mutation={mutation} label={t('vip.subscribe')} style={layoutStyles.grow} />
      </Row>
    </>
  );
}

export function ManagementFooter({
  billing,
  product,
  subscription,
}: Storefront & { subscription: Subscription | undefined }): ReactNode {
  const { t } = useTranslation();
  const mutation = useMutation(() => runSystemPrompt(() => billing.openManagementPage()));
  if (subscription !== undefined && subscription.store !== product.store) {
    return (
      <Hint icon={Info} message={t('vip.otherStore', { store: t(`vip.stores.${subscription.store}`) })} />
    );
  }
  return (
    <MutationButton label={t('vip.manage')} icon={ExternalLink} variant="secondary" mutation={mutation} />
  );
}

export function RestoreButton({ billing }: Storefront): ReactNode {
  const { t } = useTranslation();
  const mutation = useMutation(async () => {
    if (await restorePurchases(billing)) showToast(t('vip.restored'));
    else showToast(t('vip.noSubscription'), 'error');
  });
  return <MutationButton label={t('vip.restore')} variant="text" mutation={mutation} />;
}
