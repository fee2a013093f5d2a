import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fonts, typeSize, usePalette } from '@/styles/theme';

export function useTabBarOptions(): BottomTabNavigationOptions {
  const palette = usePalette();
  return {
    headerShown: false,
    // The bar's height is fixed, so larger labels would be cut.
    tabBarAllowFontScaling: false,
    tabBarActiveTintColor: palette.primaryText,
    tabBarInactiveTintColor: palette.textSoft,
    tabBarLabelStyle: { fontFamily: fonts.semibold, fontWeight: 'normal', fontSize: typeSize.xs, lineHeight: 16 },
    tabBarBadgeStyle: {
      fontFamily: fonts.semibold,
      fontWeight: 'normal',
      backgroundColor: palette.tones.danger.text,
      color: palette.surface,
    },
    tabBarStyle: { height: 56 + useSafeAreaInsets().bottom },
  };
}
