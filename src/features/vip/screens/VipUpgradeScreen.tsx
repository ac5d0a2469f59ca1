import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Crown from 'lucide-react-native/icons/crown';
import Gift from 'lucide-react-native/icons/gift';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Column, layoutStyles, Row } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { LoadPlaceholder } from '@/components/LoadPlaceholder';
import { Notice } from '@/components/Notice';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { openLegalPage } from '@/features/links';
import { useMember } from '@/lib/session/sessionStore';

import { ManagementFooter, PurchaseFooter, RestoreButton } from '../components/StoreActions';
import { VipCover } from '../components/VipCover';
import { useStorefront, type Storefront } from '../core/useStorefront';
import { useSubscriptionStatus } from '../core/useSubscriptionStatus';

const BENEFITS = [
  { name: 'events', icon: CalendarHeart },
  { name: 'raffles', icon: Gift },
  { name: 'badge', icon: Crown },
] as const;

function SubscriptionTerms({
  storefront,
  willRenew,
}: {
  storefront: Storefront;
  willRenew: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formattedPrice, period, store } = storefront.product;
  return (
    <Column gap="none">
      {willRenew && (
        <AppText variant="small" color="textMuted" isCentered>
          {t(`vip.renewalTerms.${period}`, { price: formattedPrice, store: t(`vip.stores.${store}`) })}{' '}
          {t('vip.renewalTerms.cancellation')}
        </AppText>
      )}
      <Row gap="none" isWrapping style={layoutStyles.centered}>
        {(['terms', 'privacy'] as const).map((pageName) => (
          <Touchable key={pageName} role="link" onPress={() => openLegalPage(pageName)} style={styles.link}>
            <AppText variant="small" color="textSecondary" style={styles.linkText}>
              {t(`vip.legal.${pageName}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
      <RestoreButton {...storefront} />
    </Column>
  );
}

export function VipUpgradeScreen(): ReactNode {
  const { t } = useTranslation();
  const { firstName } = useMember();
  const status = useSubscriptionStatus();
  const storefrontResult = useStorefront();
  const storefront = storefrontResult.value;
  return (
    <StackScreen
      title={t(status ? 'vip.membership' : 'vip.upgrade')}
      footer={
        storefront &&
        (status ? (
          <ManagementFooter {...storefront} subscription={status.subscription} />
        ) : (
          <PurchaseFooter {...storefront} />
        ))
      }
    >
      <ScrollContent>
        <VipCover
          title={status ? t('vip.activeTitle', { name: firstName }) : t('vip.headline')}
          message={status?.summary ?? t('vip.introduction')}
        />
        {status?.subscription?.status === 'grace' && <Notice tone="warning" message={t('vip.graceNotice')} />}
        {storefront === null && status === null && (
          <EmptyState
            icon={Hourglass}
            title={t('vip.unavailable.title')}
            message={t('vip.unavailable.message')}
          />
        )}
        <Section title={t('vip.benefits.title')}>
          <RowGroup>
            {BENEFITS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`vip.benefits.${name}.title`)}
                subtitle={t(`vip.benefits.${name}.description`)}
              />
            ))}
          </RowGroup>
        </Section>
        <LoadPlaceholder state={storefrontResult} cardCount={1} />
        {storefront && (
          <SubscriptionTerms storefront={storefront} willRenew={status?.subscription?.willRenew ?? true} />
        )}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
  linkText: { textDecorationLine: 'underline' },
});
