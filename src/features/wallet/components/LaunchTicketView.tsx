import type { ReactNode } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

import type { TicketText } from '../core/ticketText';
import { TicketLayout } from './TicketLayout';

/** Sits where the Wallet will draw the same card. Screen readers wait for that one. */
export function LaunchTicketView({ text }: { text: TicketText }): ReactNode {
  const paddingTop = (initialWindowMetrics?.insets.top ?? 0) + sizes.bar + 1 + spacing.lg;
  return (
    <View aria-hidden style={{ paddingTop }}>
      <TicketLayout text={text} qrTestId="launch-ticket-qr" />
    </View>
  );
}
