import { randomUUID } from 'node:crypto';

import type { Localized } from '@domain/locale';
import type { StatusAction } from '@domain/membership/membershipState';
import type { NotificationText } from '@domain/notifications/notification';
import { deliverNotification } from '@server/features/notifications';
import type { Dependencies } from '@server/lib/dependencies';

export interface StatusChange {
  memberId: string;
  action: StatusAction;
}

interface TextValues {
  firstName: string;
  reason: string | null;
  supportEmail: string;
}

const STATUS_TEXTS: Localized<(values: TextValues) => Record<StatusAction, NotificationText>> = {
  en: ({ firstName, reason, supportEmail }) => {
    const explanation = `${reason === null ? '' : `Reason: ${reason}\n\n`}If you think this is a mistake, write to ${supportEmail}.`;
    return {
      member_approved: {
        title: 'Welcome to Mimoza',
        body: `${firstName}, your membership is approved. The club’s events and conversations are now open to you in the app.`,
      },
      member_reinstated: {
        title: 'Your membership is active again',
        body: `Welcome back, ${firstName}. You can use Mimoza as before.`,
      },
      member_declined: {
        title: 'About your application',
        body: `${firstName}, we’re sorry: the club couldn’t approve your application.\n\n${explanation}`,
      },
      member_suspended: {
        title: 'Your membership is suspended',
        body: `${firstName}, the club has suspended your membership.\n\n${explanation}`,
      },
    };
  },
  tr: ({ firstName, reason, supportEmail }) => {
    const explanation = `${reason === null ? '' : `Gerekçe: ${reason}\n\n`}Bir yanlışlık olduğunu düşünüyorsan ${supportEmail} adresine yazabilirsin.`;
    return {
      member_approved: {
        title: 'Mimoza’ya hoş geldin',
        body: `${firstName}, üyeliğin onaylandı. Kulübün etkinlikleri ve sohbetleri uygulamada seni bekliyor.`,
      },
      member_reinstated: {
        title: 'Üyeliğin yeniden aktif',
        body: `Tekrar hoş geldin ${firstName}. Mimoza’yı eskisi gibi kullanabilirsin.`,
      },
      member_declined: {
        title: 'Başvurun hakkında',
        body: `${firstName}, üzgünüz; kulüp başvurunu onaylayamadı.\n\n${explanation}`,
      },
      member_suspended: {
        title: 'Üyeliğin askıya alındı',
        body: `${firstName}, kulüp üyeliğini askıya aldı.\n\n${explanation}`,
      },
    };
  },
};

export async function notifyStatusChanges(
  dependencies: Dependencies,
  changes: readonly StatusChange[],
  reason: string | null,
): Promise<void> {
  const { supportEmail } = dependencies.settings;
  for (const action of new Set(changes.map((change) => change.action))) {
    await deliverNotification(dependencies, {
      // Only the request that committed a change reports it, so a repeated request sends nothing.
      idempotencyKey: randomUUID(),
      recipientIds: changes.flatMap((change) => (change.action === action ? [change.memberId] : [])),
      category: 'account',
      destination: null,
      composeText: (locale, { firstName }) =>
        STATUS_TEXTS[locale]({ firstName, reason, supportEmail })[action],
    });
  }
}
