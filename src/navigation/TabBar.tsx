import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { colors, sizes, spacing } from '@/constants/theme';

import type { RegisteredTab } from './registry';

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: RegisteredTab[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {tabs.map(({ name, icon, getBadge }, index) => {
        const color = index === state.index ? 'accentSelected' : 'textMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={index === state.index}
            onPress={() => navigation.navigate(name, undefined, { merge: true })}
            style={styles.tab}
          >
            <Icon icon={icon} size={22} color={color} />
            <AppText variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {t(`common.tabs.${name}`)}
            </AppText>
            {getBadge && <View style={styles.badge}>{createElement(getBadge())}</View>}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, height: sizes.bar, alignItems: 'center', justifyContent: 'center', gap: 3 },
  badge: { position: 'absolute', top: 3, left: '55%' },
});
