import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { TabParams } from '@/constants/routes';
import { usePalette } from '@/hooks/usePalette';

export const Tabs = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 58;

type Filled<Name> = Name extends `${infer Base}-outline` ? Base : never;

/** The icon fills when its tab is chosen. `waiting` shows as a badge. */
export function tabOptions(
  name: keyof TabParams,
  icon: Filled<IconName> & IconName,
  waiting = 0,
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'action' : 'quiet'}
      />
    ),
    tabBarBadge: waiting > 99 ? '99+' : waiting || undefined,
    tabBarAccessibilityLabel: waiting ? `${name}, ${waiting} new` : name,
  };
}

export function useTabBarOptions(): BottomTabNavigationOptions {
  const palette = usePalette();
  return {
    headerShown: false,
    tabBarActiveTintColor: palette.action,
    tabBarInactiveTintColor: palette.quiet,
    tabBarLabelPosition: 'below-icon',
    // On the narrowest phones the longest label needs its tab's padding too.
    tabBarLabelStyle: { fontSize: 12, lineHeight: 16, marginHorizontal: -5, maxWidth: 80 },
    tabBarBadgeStyle: { color: palette['on-action'], fontWeight: '600' },
    tabBarStyle: { height: BAR_HEIGHT + useSafeAreaInsets().bottom, paddingTop: 2 },
  };
}
