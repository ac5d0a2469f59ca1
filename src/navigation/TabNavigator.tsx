import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createElement, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { layoutStyles } from '@/components/Layout';
import type { TabParams } from '@/lib/routes';

import { listTabs, renderSlot } from './registry';
import { TabBar } from './TabBar';
import { TopBar } from './TopBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  const [tabs] = useState(listTabs);
  const [initialTabName] = useState(() => tabs.find((tab) => tab.isPreferredAtLaunch?.())?.name);
  return (
    <View style={layoutStyles.fill}>
      <TopBar>{renderSlot('topBarActions', {})}</TopBar>
      <Tab.Navigator
        initialRouteName={initialTabName}
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      >
        {tabs.map(({ name, getComponent }) => (
          <Tab.Screen key={name} name={name}>
            {({ route }) => (
              <ErrorBoundary>
                {createElement(getComponent(), { params: route.params, renderSlot })}
              </ErrorBoundary>
            )}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </View>
  );
}
