import { useEffect } from 'react';

import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { runInBackground } from '@/lib/logging';

import { isConversationFocused } from '../services/bannerActions';
import { usePushService, usePushStore } from '../store/pushStore';

/** While the calling screen is visible, the conversation raises no banner and its delivered pushes are dismissed. */
export function useSuppressedConversation(conversationId: string): void {
  const pushService = usePushService();
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible) return undefined;
    usePushStore.setState(({ banner }) => ({
      focusedConversationId: conversationId,
      banner: banner?.data.conversationId === conversationId ? null : banner,
    }));
    if (pushService !== null) {
      runInBackground('Dismissing pushes', pushService.dismissConversationPushes(conversationId));
    }
    return () => {
      // The next thread can gain the focus before this one loses it.
      if (isConversationFocused(conversationId)) {
        usePushStore.setState({ focusedConversationId: null });
      }
    };
  }, [conversationId, isVisible, pushService]);
}
