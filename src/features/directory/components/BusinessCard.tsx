import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, layoutStyles, Row } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { colors, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Business } from '@domain/directory/business';
import { CATEGORY_NAMES } from '@domain/directory/categories';

import { openBusiness } from '../services/openBusiness';
import { BusinessLogo } from './BusinessLogo';

export const BusinessCard = memo(function BusinessCard({ business }: { business: Business }): ReactNode {
  const { locale } = useFormatters();
  return (
    <Touchable onPress={() => openBusiness(business)} style={cardStyles.frame}>
      <Row gap="md" style={styles.summary}>
        <BusinessLogo business={business} size={76} />
        <Column gap="none" isFilling>
          <AppText variant="heading" numberOfLines={2}>
            {business.name}
          </AppText>
          <AppText variant="captionStrong" color="textSecondary">
            {CATEGORY_NAMES[business.category][locale]}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {business.description.replace(/\s+/g, ' ')}
          </AppText>
        </Column>
      </Row>
      {business.offer !== null && (
        <Row style={styles.offer}>
          <Icon icon={BadgePercent} size={16} />
          <AppText variant="captionStrong" color="accent" numberOfLines={2} style={layoutStyles.fill}>
            {business.offer}
          </AppText>
        </Row>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  summary: { padding: spacing.md },
  offer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.accentSurface,
  },
});
