import { t } from 'i18next';

import { abbreviateText } from '@domain/chat/conversation';

/** Two lines of a `ListRow` subtitle on a 320-point screen. */
const MAX_EXCERPT_LENGTH = 45;

/** An empty `body` belongs to an image without a caption. */
export function formatExcerpt(body: string): string {
  return abbreviateText(body, MAX_EXCERPT_LENGTH) || t('chat.photo');
}
