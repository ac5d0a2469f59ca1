import type { Firestore } from 'firebase-admin/firestore';

import type { Localized } from '@domain/locale';
import type { NotificationText } from '@domain/notifications/notification';
import { buildEntriesByResultQuery } from '@domain/raffles/queries';
import type { Raffle } from '@domain/raffles/raffle';
import { deliverNotification } from '@server/features/notifications';
import type { Dependencies } from '@server/lib/dependencies';
import { readAllPages } from '@server/lib/firestore';

import { listMemberIds } from './drawEligibility';

const WINNER_TEXT: Localized<(raffle: Raffle, firstName: string) => NotificationText> = {
  en: ({ title, prize }, firstName) => ({
    title: `You won: ${title}`,
    body: `Congratulations, ${firstName}! The club will be in touch to arrange your prize: ${prize}`,
  }),
  tr: ({ title, prize }, firstName) => ({
    title: `Kazandın: ${title}`,
    body: `Tebrikler ${firstName}! Kulüp, teslimat için seninle iletişime geçecek. Ödülün: ${prize}`,
  }),
};

export async function readWinnerIds(firestore: Firestore, raffleId: string): Promise<string[]> {
  return listMemberIds(await readAllPages(firestore, buildEntriesByResultQuery(raffleId, 'won')));
}

export async function notifyWinners(dependencies: Dependencies, raffle: Raffle): Promise<void> {
  await deliverNotification(dependencies, {
    idempotencyKey: `raffle-won/${raffle.id}`,
    recipientIds: await readWinnerIds(dependencies.firestore, raffle.id),
    category: 'raffles',
    destination: { type: 'raffle', raffleId: raffle.id },
    composeText: (locale, { firstName }) => WINNER_TEXT[locale](raffle, firstName),
  });
}
