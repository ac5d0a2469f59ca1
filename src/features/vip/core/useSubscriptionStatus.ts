import { useTranslation } from 'react-i18next';

import { useCachedQuery } from '@/hooks/useCachedQuery';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsVip } from '@/hooks/useIsVip';
import { useMember } from '@/lib/session/sessionStore';
import { buildMemberSubscriptionsQuery } from '@domain/vip/queries';
import { findCurrentSubscription, type Subscription } from '@domain/vip/subscription';

interface SubscriptionStatus {
  /** `undefined` until it has loaded. */
  subscription: Subscription | undefined;
  /** `Renews on 14 Feb 2027` */
  summary: string;
}

/** `null` for a standard member. */
export function useSubscriptionStatus(): SubscriptionStatus | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { id, vipExpiresAt } = useMember();
  const isVip = useIsVip();
  const { items } = useCachedQuery(buildMemberSubscriptionsQuery(id), 'subscriptions', isVip);
  const subscription = findCurrentSubscription(items, useCurrentTime());
  if (!isVip || vipExpiresAt === null) return null;
  const renewalState = subscription?.willRenew ? 'renewing' : 'ending';
  const state = subscription?.status === 'grace' ? 'grace' : renewalState;
  return {
    subscription,
    summary: t(`vip.status.${state}`, { date: formatDate(vipExpiresAt, 'dateWithYear') }),
  };
}
