import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { layoutStyles } from '@/components/Layout';
import { MutationButton } from '@/components/MutationButton';
import { sizes } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMutation } from '@/hooks/useMutation';
import { SECOND_MS } from '@domain/time/durations';

/** Long enough for most mail to arrive, because a resend invalidates the previous code. */
const RESEND_DELAY_SECONDS = 30;

/** Counts down from the moment it is mounted. */
export function ResendButton({ onResend }: { onResend: () => Promise<void> }): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentTime(SECOND_MS);
  const [sentAt] = useState(now);
  const resend = useMutation(onResend);
  const seconds = RESEND_DELAY_SECONDS - (now.getTime() - sentAt.getTime()) / SECOND_MS;
  if (seconds <= 0) return <MutationButton label={t('auth.code.resend')} variant="text" mutation={resend} />;
  return (
    <View style={[layoutStyles.centered, styles.countdown]}>
      <AppText color="textMuted" isCentered>
        {t('auth.code.resendCountdown', { seconds })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ countdown: { minHeight: sizes.touchTarget } });
