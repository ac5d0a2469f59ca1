import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { IconTile, type IconComponent } from './Icon';
import { Column } from './Layout';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
}

/** A centred message that says what to do next. `children` are its buttons. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText role="heading" aria-level={2} variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {Boolean(children) && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 40,
  },
  actions: { minWidth: 200, maxWidth: '100%', marginTop: spacing.sm },
});
