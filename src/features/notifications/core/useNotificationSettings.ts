import { useRef, useState } from 'react';

import { useMutation } from '@/hooks/useMutation';
import { callFunction } from '@/lib/backend/callFunction';
import { useMember } from '@/lib/session/sessionStore';
import type { NotificationSettings } from '@domain/notifications/settings';
import { updateProfileContract } from '@domain/profile/contracts';

interface SettingsEditor {
  settings: NotificationSettings;
  changeSetting: (name: keyof NotificationSettings, value: boolean) => void;
}

/** A change shows at once and reverts when its save fails. Changes made during a save are sent after it. */
export function useNotificationSettings(): SettingsEditor {
  const savedSettings = useMember().notificationSettings;
  const [draft, setDraft] = useState<NotificationSettings | null>(null);
  const unsentRef = useRef<NotificationSettings | null>(null);

  const { runMutation, isPending } = useMutation(async () => {
    try {
      while (unsentRef.current !== null) {
        const notificationSettings = unsentRef.current;
        unsentRef.current = null;
        await callFunction(updateProfileContract, { notificationSettings });
      }
    } catch (error) {
      setDraft(null);
      throw error;
    }
  });
  if (!isPending && JSON.stringify(draft) === JSON.stringify(savedSettings)) setDraft(null);

  const settings = draft ?? savedSettings;
  return {
    settings,
    changeSetting(name, value) {
      unsentRef.current = { ...settings, [name]: value };
      setDraft(unsentRef.current);
      runMutation();
    },
  };
}
