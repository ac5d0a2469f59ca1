import type { ReactNode } from 'react';

import { CountBadge } from '@/components/Badge';

import { useUnreadStates } from '../core/useUnreadStates';

export function ChatTabBadge(): ReactNode {
  const unmutedStates = useUnreadStates().filter(({ muted }) => !muted);
  return <CountBadge count={unmutedStates.reduce((sum, { unreadCount }) => sum + unreadCount, 0)} />;
}
