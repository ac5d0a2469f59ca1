import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useIsAppActive } from '@/hooks/useIsAppActive';
import { runInBackground } from '@/lib/logging';
import { useSessionStore } from '@/lib/session/sessionStore';

import { usePushService, usePushStore } from '../store/pushStore';

/** While the calling screen is focused, the conversation raises no banner and its delivered pushes are dismissed. */
export function useSuppressedConversation(conversationId: string): void {
  const pushService = usePushService();
  const isLocked = useSessionStore((state) => state.isLocked);
  const isVisible = useIsAppActive() && !isLocked;

  useFocusEffect(
    useCallback(() => {
      usePushStore.setState(({ banner }) => ({
        focusedConversationId: conversationId,
        banner: banner?.data.conversationId === conversationId ? null : banner,
      }));
      if (isVisible && pushService !== null) {
        runInBackground('Dismissing pushes', pushService.dismissConversationPushes(conversationId));
      }
      return () => {
        // The next thread can gain the focus before this one loses it.
        if (usePushStore.getState().focusedConversationId === conversationId) {
          usePushStore.setState({ focusedConversationId: null });
        }
      };
    }, [conversationId, isVisible, pushService]),
  );
}
