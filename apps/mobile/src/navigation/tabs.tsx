import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MiniPlayer } from '@/components/sleep/MiniPlayer';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { TabParams } from '@/constants/routes';
import { usePalette } from '@/hooks/usePalette';
import { badgeText } from '@/lib/chat/selectors';
import { lastTab, rememberTab } from '@/stores/last-tab';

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
    tabBarBadge: waiting ? badgeText(waiting) : undefined,
    tabBarAccessibilityLabel: waiting ? `${name}, ${waiting} new` : name,
  };
}

const tabBar = (props: BottomTabBarProps) => (
  <>
    <MiniPlayer />
    <BottomTabBar {...props} />
  </>
);

function TabScene({ children }: { children: ReactNode }) {
  const inert = !useIsFocused();
  return (
    <View className="flex-1" {...{ inert }}>
      {children}
    </View>
  );
}

/** A browser keeps the other tabs behind the one in front, where Tab would still reach them. */
const tabLayout = Platform.select({
  web: (scene: { children: ReactNode }) => <TabScene>{scene.children}</TabScene>,
});

function TabButton({
  onPress,
  href,
  hoverEffect,
  pressOpacity,
  android_ripple,
  ref,
  ...props
}: BottomTabBarButtonProps) {
  return <Touchable {...props} className="web:-outline-offset-2" onPress={onPress as () => void} />;
}

function useTabBarOptions(): BottomTabNavigationOptions {
  const palette = usePalette();
  return {
    headerShown: false,
    tabBarButton: (props) => <TabButton {...props} />,
    tabBarActiveTintColor: palette.action,
    tabBarInactiveTintColor: palette.quiet,
    tabBarLabelPosition: 'below-icon',
    // On the narrowest phones the longest label needs its tab's padding too.
    tabBarLabelStyle: { fontSize: 12, lineHeight: 16, marginHorizontal: -5, maxWidth: 80 },
    tabBarBadgeStyle: { color: palette['on-action'], fontWeight: '600' },
    tabBarStyle: { height: BAR_HEIGHT + useSafeAreaInsets().bottom, paddingTop: 2 },
  };
}

const rememberFocusedTab = ({ route }: { route: { name: string } }) => ({
  focus: () => rememberTab(route.name),
});

/** What both roles' navigators share. They open on the tab that the app was left on. */
export function useTabNavigator(tabs: (keyof TabParams)[]) {
  const [initialRouteName] = useState(() => lastTab(tabs));
  return {
    initialRouteName,
    tabBar,
    screenLayout: tabLayout,
    screenListeners: rememberFocusedTab,
    screenOptions: useTabBarOptions(),
  };
}
