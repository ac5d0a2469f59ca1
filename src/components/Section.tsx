import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

import { AppText } from './AppText';
import { Column } from './Layout';

export function SectionLabel({ title }: { title: string }): ReactNode {
  const { formatUpperCase } = useFormatters();
  return (
    <AppText role="heading" aria-level={2} variant="overline" color="accent">
      {formatUpperCase(title)}
    </AppText>
  );
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column style={styles.section}>
      <SectionLabel title={title} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.xs } });
