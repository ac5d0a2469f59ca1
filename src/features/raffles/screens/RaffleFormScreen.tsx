import type { ReactNode } from 'react';

import type { ScreenProps } from '@/lib/routes';

import { RaffleForm } from '../components/RaffleForm';
import { RaffleLoader } from '../components/RaffleLoader';

export function RaffleFormScreen({ params }: ScreenProps<'RaffleForm'>): ReactNode {
  if (params?.raffleId === undefined) return <RaffleForm />;
  return <RaffleLoader raffleId={params.raffleId}>{(raffle) => <RaffleForm raffle={raffle} />}</RaffleLoader>;
}
