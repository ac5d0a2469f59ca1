import type { Conversation } from '@domain/chat/conversation';

import { TEST_LOGINS } from '../testLogins';

const DEFNE = TEST_LOGINS.standard.id;
const ELIF = TEST_LOGINS.vip.id;
const LEYLA = TEST_LOGINS.admin.id;
const MINUTES_PER_DAY = 24 * 60;

export interface ConversationScript {
  conversation: Pick<Conversation, 'participantIds'> & Partial<Conversation>;
  messages: [senderId: string, ageMinutes: number, body: string, hasImage?: boolean][];
  /** By member id: how many of the last messages she has not read. */
  unreadCounts?: Record<string, number>;
  mutedIds?: string[];
}

export function createConversationScripts(galaLink: string): ConversationScript[] {
  return [
    {
      conversation: {
        id: 'gala-table',
        name: 'Gala table 4',
        participantIds: [DEFNE, ELIF, 'melis-akin', 'ayse-kocak', 'cagla-sen', 'priya-nair'],
      },
      messages: [
        ['ayse-kocak', MINUTES_PER_DAY + 40, 'What’s the dress code? I can’t find it anywhere.'],
        ['cagla-sen', MINUTES_PER_DAY + 32, `Black with a touch of gold. It’s all here: ${galaLink}`],
        [ELIF, 14, 'Is anyone taking the 18:40 ferry from Kadıköy?'],
        [DEFNE, 13, 'I am. Meet at the pier?'],
        ['melis-akin', 6, 'The room is ready', true],
        [ELIF, 4, 'Beautiful. See you all soon!'],
      ],
      unreadCounts: { [DEFNE]: 1 },
    },
    {
      conversation: { kind: 'private', participantIds: ['amara-okafor', DEFNE] },
      messages: [
        [DEFNE, 2 * MINUTES_PER_DAY, 'Lovely to meet you at breakfast. Could I see that pitch deck?'],
        ['amara-okafor', 96, 'Of course! I’ve just tidied it up.'],
        ['amara-okafor', 95, 'Coffee on Tuesday to go through it?'],
      ],
      unreadCounts: { [DEFNE]: 2 },
    },
    {
      conversation: {
        id: 'book-club',
        name: 'Kitap Kulübü',
        participantIds: [
          LEYLA,
          DEFNE,
          ELIF,
          'ipek-erdem',
          'nil-ozer',
          'selin-kaya',
          'ece-demir',
          'pinar-ates',
        ],
      },
      messages: [
        [LEYLA, 3 * MINUTES_PER_DAY, 'Bu ayın kitabı için önerilerinizi bekliyorum.'],
        ['ipek-erdem', MINUTES_PER_DAY + 9, 'Sevgi Soysal’dan Tante Rosa olsun mu?'],
        ['nil-ozer', MINUTES_PER_DAY + 2, 'Harika fikir, ben varım!'],
      ],
      unreadCounts: { [DEFNE]: 2 },
      mutedIds: [DEFNE],
    },
    {
      conversation: { kind: 'private', participantIds: [DEFNE, 'ipek-erdem'] },
      messages: [
        ['ipek-erdem', 4 * MINUTES_PER_DAY + 20, 'You left your scarf at the studio. I’ll bring it along.'],
        [DEFNE, 4 * MINUTES_PER_DAY, 'You’re a star, thank you.'],
      ],
    },
  ];
}
