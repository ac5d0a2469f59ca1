import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { Column, layoutStyles } from '@/components/Layout';
import { colors } from '@/constants/theme';

import { answerPrompt, usePromptStore } from './fakeBiometrics';

const PROMPT_LABEL = 'Simulated biometric prompt';

export function FakeBiometricPrompt(): ReactNode {
  const prompt = usePromptStore((state) => state.prompt);
  if (prompt === null) return null;
  return (
    <View style={[StyleSheet.absoluteFill, layoutStyles.centered, styles.scrim]}>
      <Card role="dialog" aria-label={PROMPT_LABEL} style={styles.card}>
        <Column gap="sm" style={layoutStyles.centered}>
          <IconTile icon={ScanFace} tone="neutral" size={56} />
          <AppText variant="barTitle" isCentered>
            {prompt.message}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {PROMPT_LABEL}
          </AppText>
        </Column>
        <Button label="Match" onPress={() => answerPrompt('success')} />
        <Button label="No match" variant="danger" onPress={() => answerPrompt('failure')} />
        <Button label="Cancel" variant="text" onPress={() => answerPrompt('cancel')} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ scrim: { backgroundColor: colors.scrim }, card: { width: 270 } });
