import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';

export function InviteCode({ label, referralCode }: { label: string; referralCode: string }): ReactNode {
  return (
    <>
      <AppText variant="small" color="textMuted">
        {label}
      </AppText>
      <AppText variant="figure" selectable style={styles.code}>
        {referralCode}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 1.5 } });
