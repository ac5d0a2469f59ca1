import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Layout';
import { ScrollContent, StackScreen } from '@/components/Screen';
import { spacing } from '@/constants/theme';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  heading: string;
  message: string;
}

export function FormScreen({ title, heading, message, children }: FormScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={title} offlineDetail={t('auth.offlineDetail')}>
      <ScrollContent>
        <Column gap="sm" style={styles.introduction}>
          <AppText role="heading" aria-level={2} variant="display">
            {heading}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </Column>
        {children}
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ introduction: { marginVertical: spacing.sm } });
