import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createElement, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { colors } from '@/constants/theme';
import type { StackParams } from '@/lib/routes';
import { closeScreen, navigationRef } from '@/lib/routes/navigation';

import { ACTIVE_MEMBERS, HOME_ROUTES, type Audience } from './audience';
import { createLinking } from './linking';
import { listScreens, renderSlot } from './registry';
import { TabNavigator } from './TabNavigator';
import { usePendingDestination } from './usePendingDestination';

const Stack = createNativeStackNavigator<StackParams>();

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.background,
    card: colors.background,
  },
};

/** Registers only the screens of `audience`, so no link can reach another. */
export function RootNavigator({ audience }: { audience: Audience }): ReactNode {
  const { t } = useTranslation();
  const [isReady, setIsReady] = useState(false);
  const linking = useMemo(() => createLinking(audience), [audience]);
  const isActiveMember = ACTIVE_MEMBERS.includes(audience);
  const homeRoute = HOME_ROUTES[audience];
  usePendingDestination(isReady && isActiveMember);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator initialRouteName={homeRoute} screenOptions={{ headerShown: false }}>
        {isActiveMember && <Stack.Screen name="Tabs" component={TabNavigator} />}
        {listScreens(audience).map(({ name, getComponent }) => (
          <Stack.Screen key={name} name={name}>
            {({ route }) => (
              <ErrorBoundary onBack={name === homeRoute ? undefined : closeScreen}>
                {createElement(getComponent(), { params: route.params, renderSlot })}
              </ErrorBoundary>
            )}
          </Stack.Screen>
        ))}
      </Stack.Navigator>
      {isReady && isActiveMember && renderSlot('memberOverlays', {})}
    </NavigationContainer>
  );
}
