import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CoverArt } from '@/components/CoverArt';
import { Logo } from '@/components/Logo';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { changeLocale } from '@/lib/locale';
import { LANGUAGE_NAMES } from '@domain/locale';

export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const otherLocale = useFormatters().locale === 'en' ? 'tr' : 'en';
  return (
    <View style={[styles.hero, { paddingTop: top + spacing.sm }]}>
      <CoverArt seed="welcome" isBranded fade="background" style={styles.art} />
      <Button
        label={LANGUAGE_NAMES[otherLocale]}
        icon={Languages}
        variant="text"
        onPress={() => changeLocale(otherLocale)}
        style={styles.languageButton}
      />
      <View>
        <Logo size={56} />
        <AppText role="heading" variant="wordmark" color="accent" maxFontSizeMultiplier={1.3}>
          {t('common.appName')}
        </AppText>
        <AppText variant="title">{t('auth.welcome.tagline')}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.xs, justifyContent: 'space-between', paddingHorizontal: spacing.xl },
  languageButton: { alignSelf: 'flex-start', borderRadius: radii.pill, backgroundColor: colors.plumDark },
  art: { position: 'absolute', top: 0, left: 0, right: 0, height: '100%', maxHeight: 350 },
});
