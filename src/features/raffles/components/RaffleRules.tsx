import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { layoutStyles, Row } from '@/components/Layout';
import { Section } from '@/components/Section';
import { openLegalPage } from '@/features/links';
import type { Raffle } from '@domain/raffles/raffle';

export function RaffleRules({ raffle }: { raffle: Raffle }): ReactNode {
  const { t } = useTranslation();
  const ruleNames = [
    raffle.vipOnly ? 'vipMembers' : 'allMembers',
    raffle.kind,
    'draw',
    'prize',
    'sponsor',
  ] as const;
  return (
    <Section title={t('raffles.rules.title')}>
      {ruleNames.map((ruleName, index) => (
        <Row key={ruleName} style={styles.rule}>
          <AppText variant="captionStrong" color="accent" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={layoutStyles.fill}>
            {t(`raffles.rules.${ruleName}`)}
          </AppText>
        </Row>
      ))}
      <Button label={t('raffles.rules.readTerms')} variant="text" onPress={() => openLegalPage('terms')} />
    </Section>
  );
}

const styles = StyleSheet.create({ rule: { alignItems: 'flex-start' }, number: { minWidth: 12 } });
