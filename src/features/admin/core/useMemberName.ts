import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/useProfile';

/** An ellipsis while the name loads, and `fallbackName` or "Former member" when she has no profile. */
export function useMemberName(memberId: string | null, fallbackName?: string): string {
  const { t } = useTranslation();
  const profile = useProfile(memberId);
  return profile === undefined ? '…' : (profile?.firstName ?? fallbackName ?? t('common.formerMember'));
}
