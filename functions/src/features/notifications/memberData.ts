import {
  buildDeviceTokensQuery,
  buildInboxQuery,
  buildMemberDeliveriesQuery,
} from '@domain/notifications/queries';
import type { ServerFeature } from '@server/lib/feature';
import { deleteAllPages, readAllPages } from '@server/lib/firestore';

export const exportMemberData: ServerFeature['exportMemberData'] = async ({ firestore }, { id, locale }) => ({
  notifications: (await readAllPages(firestore, buildInboxQuery(id))).map(
    ({ category, text, isRead, createdAt }) => ({
      category,
      ...text[locale],
      isRead,
      createdAt,
    }),
  ),
  pushDevices: (await readAllPages(firestore, buildDeviceTokensQuery(id))).map(({ platform, updatedAt }) => ({
    platform,
    updatedAt,
  })),
});

export const eraseMemberData: ServerFeature['eraseMemberData'] = async ({ firestore }, { id }) => {
  await Promise.all([
    deleteAllPages(firestore, buildDeviceTokensQuery(id)),
    deleteAllPages(firestore, buildInboxQuery(id)),
    deleteAllPages(firestore, buildMemberDeliveriesQuery(id)),
  ]);
};
