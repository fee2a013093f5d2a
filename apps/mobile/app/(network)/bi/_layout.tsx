import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { useTabBarOptions } from '@/hooks/core/useTabBarOptions';

const views = [
  { route: 'index', name: 'annual', icon: 'calendar-outline' },
  { route: 'between', name: 'between', icon: 'git-compare-outline' },
  { route: 'period', name: 'period', icon: 'calculator-outline' },
  { route: 'daily', name: 'daily', icon: 'bar-chart-outline' },
] as const;

export default function BiTabs(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs screenOptions={useTabBarOptions()} backBehavior="none">
      {views.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`bi.tabs.${name}`),
            tabBarAccessibilityLabel: t(`bi.titles.${name}`),
            tabBarIcon: ({ focused }) => <Icon name={icon} size={24} color={focused ? 'primary' : 'soft'} />,
          }}
        />
      ))}
    </Tabs>
  );
}
