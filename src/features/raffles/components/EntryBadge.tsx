import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import type { RaffleEntry } from '@domain/raffles/raffleEntry';

const RESULT_TONES = { pending: 'success', won: 'gold', lost: 'neutral' } as const;

export function EntryBadge({ entry: { result } }: { entry: RaffleEntry }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`raffles.results.${result}`)}
      tone={RESULT_TONES[result]}
      icon={result === 'won' ? Trophy : undefined}
    />
  );
}
