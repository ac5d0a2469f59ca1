import { createElement, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/constants/theme';

import { DEV_STRIP_HEIGHT } from '../environment';
import type { StandIn } from './standIn';
import { TestLoginList } from './TestLoginList';

/** The strip takes its own row above the app, so it covers no control. */
export function DevPanel({ standIns }: { standIns: readonly StandIn[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider style={styles.container}>
      <SafeAreaView edges={['top']}>
        <Touchable onPress={() => setIsOpen(true)} style={styles.strip}>
          <AppText variant="small" color="textMuted">
            Dev panel
          </AppText>
        </Touchable>
      </SafeAreaView>
      {isOpen && (
        <Sheet title="Dev panel" onClose={() => setIsOpen(false)}>
          <TestLoginList onSignedIn={() => setIsOpen(false)} />
          {standIns.map(
            ({ getPanelSection }, index) =>
              getPanelSection && createElement(getPanelSection(), { key: index }),
          )}
        </Sheet>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 0, flexShrink: 0, flexBasis: 'auto', backgroundColor: colors.surfaceRaised },
  strip: { height: DEV_STRIP_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
