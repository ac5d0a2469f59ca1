import { randomUUID } from 'node:crypto';

import { notificationCollection, type InboxNotification } from '@domain/notifications/notification';
import { addMilliseconds, HOUR_MS } from '@domain/time/durations';

import { TEST_LOGINS } from '../testLogins';
import { SAMPLE_EVENTS } from './events';
import { writeDocuments, type Seeder } from './seeder';

const { gala, breakfast } = SAMPLE_EVENTS;
const GALA_MESSAGE = 'Doors open at 19:00. Use the garden gate by the pier, and have your QR code ready.';

const SAMPLE_NOTIFICATIONS: (Partial<InboxNotification> & { ageHours: number })[] = [
  {
    ageHours: 2,
    destination: { type: 'event', eventId: gala.id },
    text: {
      en: { title: `A message about ${gala.title}`, body: GALA_MESSAGE },
      tr: { title: `Duyuru: ${gala.title}`, body: GALA_MESSAGE },
    },
  },
  {
    ageHours: 21.4,
    destination: { type: 'wallet' },
    text: {
      en: { title: `Reminder: ${gala.title}`, body: 'It starts at 19:30. Your ticket is in your Wallet.' },
      tr: { title: `Hatırlatma: ${gala.title}`, body: 'Başlangıç saati 19:30. Biletin cüzdanında.' },
    },
  },
  {
    ageHours: 75.2,
    isRead: true,
    destination: { type: 'event', eventId: breakfast.id },
    text: {
      en: {
        title: `New venue: ${breakfast.title}`,
        body: `We now meet at ${breakfast.venueName}, ${breakfast.address}.`,
      },
      tr: {
        title: `Mekân değişti: ${breakfast.title}`,
        body: `Yeni adres: ${breakfast.venueName}, ${breakfast.address}.`,
      },
    },
  },
  {
    ageHours: 990.7,
    isRead: true,
    category: 'account',
    text: {
      en: { title: 'Welcome to Mimoza', body: 'Your membership is approved. We’re glad you’re here.' },
      tr: { title: 'Mimoza’ya hoş geldin', body: 'Üyeliğin onaylandı. İyi ki aramızdasın.' },
    },
  },
];

export function buildNotification(
  memberId: string,
  overrides: Partial<InboxNotification> = {},
): InboxNotification {
  return {
    id: randomUUID(),
    memberId,
    category: 'events',
    destination: null,
    text: {
      en: { title: 'Reminder', body: 'See you tomorrow.' },
      tr: { title: 'Hatırlatma', body: 'Yarın görüşürüz.' },
    },
    isRead: false,
    createdAt: new Date(),
    ...overrides,
  };
}

export const seedNotifications: Seeder = ({ firestore, getCurrentTime }) =>
  writeDocuments(
    firestore,
    notificationCollection,
    SAMPLE_NOTIFICATIONS.map(({ ageHours, ...fields }) =>
      buildNotification(TEST_LOGINS.standard.id, {
        ...fields,
        createdAt: addMilliseconds(getCurrentTime(), -ageHours * HOUR_MS),
      }),
    ),
  );
