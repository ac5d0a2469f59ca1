import { cacheDocument } from '@/hooks/useCachedDocument';
import { openScreen } from '@/lib/routes/navigation';
import { raffleCollection, type Raffle } from '@domain/raffles/raffle';

export function openRaffle(
  raffle: Raffle,
  screenName: 'RaffleDetail' | 'AdminRaffle' = 'RaffleDetail',
): void {
  cacheDocument(raffleCollection, raffle.id, raffle);
  openScreen(screenName, { raffleId: raffle.id });
}
