import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { layoutStyles, Row } from './Layout';

/** An inline message. Renders nothing for `null`, so a mutation's `errorMessage` can be passed as it is. */
export function Notice({
  message,
  tone = 'error',
  icon = CircleAlert,
}: {
  message: string | null;
  tone?: Tone;
  icon?: IconComponent;
}): ReactNode {
  if (message === null) return null;
  const { text, surface } = tones[tone];
  return (
    <Row
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[surface] }]}
    >
      <Icon icon={icon} color={text} />
      <AppText variant="caption" color={text} style={layoutStyles.fill}>
        {message}
      </AppText>
    </Row>
  );
}

/** A quiet line of help text. */
export function Hint({ message, icon }: { message: string; icon: IconComponent }): ReactNode {
  return (
    <Row>
      <Icon icon={icon} size={16} color="textMuted" />
      <AppText variant="caption" color="textMuted" style={layoutStyles.fill}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, borderRadius: radii.control } });
