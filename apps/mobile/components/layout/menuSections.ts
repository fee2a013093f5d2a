import type { Permission } from '@ffm/models';
import type { Href } from 'expo-router';
import type { IconName } from '@/components/ui/Icon';
import type { menu } from '@/locales/en';

interface MenuEntry {
  name: keyof typeof menu.rows;
  icon: IconName;
  path: Href;
  needs?: Permission;
  onlineOnly?: boolean;
}

export const menuSections: { name: keyof typeof menu.sections; rows: MenuEntry[] }[] = [
  {
    name: 'sales',
    rows: [
      { name: 'breakdown', icon: 'podium-outline', path: '/breakdown' },
      { name: 'hourly', icon: 'time-outline', path: '/hourly' },
      { name: 'products', icon: 'pricetags-outline', path: '/products' },
      { name: 'delivery', icon: 'bicycle-outline', path: '/delivery' },
      { name: 'bi', icon: 'trending-up-outline', path: '/bi' },
      { name: 'targets', icon: 'flag-outline', path: '/targets' },
    ],
  },
  {
    name: 'finance',
    rows: [
      { name: 'pnl', icon: 'calculator-outline', path: '/pnl' },
      { name: 'transactions', icon: 'swap-vertical-outline', path: '/transactions' },
      { name: 'accounts', icon: 'book-outline', path: '/accounts' },
    ],
  },
  {
    name: 'data',
    rows: [
      { name: 'imports', icon: 'cloud-upload-outline', path: '/imports', needs: 'import', onlineOnly: true },
      { name: 'feedKeys', icon: 'key-outline', path: '/feed-keys', needs: 'administer' },
    ],
  },
  {
    name: 'network',
    rows: [
      { name: 'companies', icon: 'business-outline', path: '/companies', needs: 'administer' },
      { name: 'members', icon: 'people-outline', path: '/members', needs: 'administer' },
      { name: 'networks', icon: 'git-network-outline', path: '/networks' },
    ],
  },
  {
    name: 'account',
    rows: [
      { name: 'alertSettings', icon: 'notifications-outline', path: '/alerts/preferences' },
      { name: 'settings', icon: 'settings-outline', path: '/settings' },
    ],
  },
];
