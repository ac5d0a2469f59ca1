import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/lib/routes';
import { LEGAL_PAGES } from '@domain/links/legal/legalPages';

import { SupportContact } from '../components/SupportContact';

export function LegalPageScreen({ params }: ScreenProps<'LegalPage'>): ReactNode {
  const { locale } = useFormatters();
  const { title, introduction, sections } = LEGAL_PAGES[locale][params.pageName];
  return (
    <StackScreen title={title}>
      <ScrollContent contentContainerStyle={styles.content}>
        <AppText>{introduction}</AppText>
        {sections.map(({ heading, body }) => (
          <Column key={heading} gap="sm">
            <AppText role="heading" aria-level={2} variant="heading" color="accent">
              {heading}
            </AppText>
            <AppText color="textSecondary" selectable>
              {body}
            </AppText>
          </Column>
        ))}
        <SupportContact />
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xl } });
