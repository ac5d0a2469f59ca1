import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/useProfile';
import type { Order } from '@domain/ticketing/order';

/** `name` is empty while her profile loads. */
export function useBuyer({ memberId }: Order): { name: string; photoUrl: string | null; isVip: boolean } {
  const { t } = useTranslation();
  const profile = useProfile(memberId);
  return {
    name: profile === null ? t('common.formerMember') : (profile?.firstName ?? ''),
    photoUrl: profile?.photoUrl ?? null,
    isVip: profile?.isVip ?? false,
  };
}
