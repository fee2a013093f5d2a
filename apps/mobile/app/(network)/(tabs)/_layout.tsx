import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useUnreadBadge } from '@/hooks/alerts/useUnreadBadge';
import { useTabBarOptions } from '@/hooks/core/useTabBarOptions';

function tab(title: string, icon: IconName, chosenIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? chosenIcon : icon} size={24} color={focused ? 'primary' : 'soft'} />
    ),
  };
}

export default function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { badge, label } = useUnreadBadge();
  return (
    <Tabs screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="index" options={tab(t('menu.tabs.dashboard'), 'stats-chart-outline', 'stats-chart')} />
      <Tabs.Screen name="invoices" options={tab(t('menu.tabs.invoices'), 'document-text-outline', 'document-text')} />
      <Tabs.Screen
        name="alerts"
        options={{
          ...tab(t('menu.tabs.alerts'), 'notifications-outline', 'notifications'),
          tabBarBadge: badge,
          // A browser names the tab by its own text, count included.
          tabBarAccessibilityLabel: Platform.OS === 'web' ? undefined : label,
        }}
      />
      <Tabs.Screen name="more" options={tab(t('menu.tabs.more'), 'menu-outline', 'menu')} />
    </Tabs>
  );
}
