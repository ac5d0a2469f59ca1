import BellOff from 'lucide-react-native/icons/bell-off';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import type { IconComponent } from '@/components/Icon';
import { Hint, Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useIsOffline } from '@/lib/connection';
import { useStoredValue } from '@/lib/storage/storedValue';
import type { NotificationSettings } from '@domain/notifications/settings';

import { PushPermissionCard } from '../components/PushPermissionCard';
import { useNotificationSettings } from '../core/useNotificationSettings';
import { hasPushSender } from '../store/pushStore';

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings, changeSetting } = useNotificationSettings();
  const hasPush = useStoredValue(hasPushSender);
  const isOffline = useIsOffline();

  const renderSwitch = (name: keyof NotificationSettings, icon: IconComponent): ReactNode => (
    <SwitchRow
      icon={icon}
      title={t(`notifications.settings.${name}.title`)}
      subtitle={t(`notifications.settings.${name}.detail`)}
      value={settings[name]}
      isDisabled={isOffline}
      onChange={(value) => changeSetting(name, value)}
    />
  );

  return (
    <StackScreen title={t('notifications.settings.title')}>
      <ScrollContent>
        <PushPermissionCard isPersistent />
        {!hasPush && (
          <Notice tone="accent" icon={BellOff} message={t('notifications.settings.pushUnavailable')} />
        )}
        <Section title={t('notifications.settings.chat')}>
          <RowGroup>
            {renderSwitch('chatPush', Smartphone)}
            {renderSwitch('showsMessageText', Eye)}
          </RowGroup>
        </Section>

        {(['events', 'raffles'] as const).map((category) => (
          <Section key={category} title={t(`notifications.settings.${category}`)}>
            <RowGroup>
              {hasPush && renderSwitch(`${category}Push`, Smartphone)}
              {renderSwitch(`${category}Mail`, Mail)}
            </RowGroup>
          </Section>
        ))}
        <Hint icon={ShieldCheck} message={t('notifications.settings.accountHint')} />
      </ScrollContent>
    </StackScreen>
  );
}
