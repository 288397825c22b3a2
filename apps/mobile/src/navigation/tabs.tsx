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
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TabParams } from '@/constants/routes';
import { usePalette } from '@/hooks/usePalette';
import { badgeText } from '@/lib/chat/selectors';
import { lastTab, rememberTab } from '@/stores/last-tab';

export const Tabs = createBottomTabNavigator<TabParams>();

const BAR_HEIGHT = 58;

type Filled<Name> = Name extends `${infer Base}-outline` ? Base : never;

/** The navigator's own covers the icon, and is cut to the icon's width. */
function Badge({ count }: { count: number }) {
  return (
    <View className="absolute -top-0.5 left-[25px] w-10 items-start">
      <View testID="badge" className="min-w-[18px] items-center rounded-full bg-caution px-1 py-px">
        <Text
          variant="smallStrong"
          tone="on-action"
          maxFontSizeMultiplier={1}
          className="web:text-[12px] web:leading-[16px]"
        >
          {badgeText(count)}
        </Text>
      </View>
    </View>
  );
}

/** A tab's name and look. The icon fills when its tab is chosen, and `waiting` shows as a badge. */
export function tabProps<Name extends keyof TabParams>(
  name: Name,
  icon: Filled<IconName> & IconName,
  waiting = 0,
) {
  const options: BottomTabNavigationOptions = {
    tabBarIcon: ({ focused }) => (
      <View>
        <Icon
          name={focused ? icon : `${icon}-outline`}
          size={24}
          color={focused ? 'action' : 'quiet'}
        />
        {waiting > 0 && <Badge count={waiting} />}
      </View>
    ),
    tabBarAccessibilityLabel: waiting ? `${name}, ${waiting} new` : name,
  };
  return { name, options };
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
