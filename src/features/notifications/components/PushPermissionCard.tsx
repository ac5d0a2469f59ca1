import { openSettings } from 'expo-linking';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { layoutStyles, Row } from '@/components/Layout';
import { useMutation } from '@/hooks/useMutation';
import { runInBackground } from '@/lib/logging';
import { defineMemberCache } from '@/lib/storage/memberStorage';
import { useStoredValue } from '@/lib/storage/storedValue';
import { runSystemPrompt } from '@/lib/systemPrompt';

import { usePushService, usePushStore } from '../store/pushStore';

const hasDismissedCard = defineMemberCache('hasDismissedPushCard', z.boolean(), false);

/**
 * Explains pushes before the system asks for permission. It is offered once, unless `isPersistent`,
 * which also shows how to undo a denial.
 */
export function PushPermissionCard({ isPersistent = false }: { isPersistent?: boolean }): ReactNode {
  const { t } = useTranslation();
  const pushService = usePushService();
  const permission = usePushStore((state) => state.permission);
  const isDismissed = useStoredValue(hasDismissedCard);
  const isDenied = permission === 'denied';

  const { runMutation, isPending } = useMutation(
    async () => {
      if (isDenied || pushService === null) return openSettings();
      usePushStore.setState({ permission: await runSystemPrompt(pushService.requestPermission) });
      await hasDismissedCard.setValue(true);
    },
    { allowsOffline: true },
  );

  if (pushService === null || permission === null || permission === 'granted') return null;
  if (!isPersistent && (isDismissed || isDenied)) return null;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={isDenied ? BellOff : BellRing} tone={isDenied ? 'warning' : 'accent'} />
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong">{t(`notifications.permission.${permission}.title`)}</AppText>
          <AppText variant="caption" color="textMuted">
            {t(`notifications.permission.${permission}.message`)}
          </AppText>
        </View>
      </Row>
      <Row>
        {!isPersistent && (
          <Button
            label={t('notifications.permission.decline')}
            variant="text"
            onPress={() => runInBackground('Dismissing the push card', hasDismissedCard.setValue(true))}
          />
        )}
        <Button
          label={t(isDenied ? 'common.openSettings' : 'notifications.permission.accept')}
          variant="secondary"
          isCompact
          isLoading={isPending}
          onPress={runMutation}
          style={layoutStyles.fill}
        />
      </Row>
    </Card>
  );
}
