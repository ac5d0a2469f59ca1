import { z } from 'zod';

const enabledByDefaultSchema = z.boolean().default(true);

export const notificationSettingsSchema = z.object({
  chatPush: enabledByDefaultSchema,
  eventsPush: enabledByDefaultSchema,
  eventsMail: enabledByDefaultSchema,
  rafflesPush: enabledByDefaultSchema,
  rafflesMail: enabledByDefaultSchema,
  showsMessageText: enabledByDefaultSchema,
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const notificationCategorySchema = z.enum(['chat', 'events', 'raffles', 'account']);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

type NotificationChannels = Record<'inbox' | 'push' | 'mail', boolean>;

/** Account notices concern her access or security, so they have no setting. */
export function selectChannels(
  category: NotificationCategory,
  settings: NotificationSettings,
): NotificationChannels {
  switch (category) {
    case 'chat':
      return { inbox: false, push: settings.chatPush, mail: false };
    case 'events':
      return { inbox: true, push: settings.eventsPush, mail: settings.eventsMail };
    case 'raffles':
      return { inbox: true, push: settings.rafflesPush, mail: settings.rafflesMail };
    case 'account':
      return { inbox: true, push: true, mail: true };
  }
}
