import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { PAGE_MARGIN } from '@/constants/theme';

import { IconButton } from './IconButton';
import { KeyboardStickyView } from './keyboard';
import { Page, PageFooter, PageScroll } from './Page';
import { ScreenList, type ScreenListProps } from './ScreenList';
import { SkipToTabs } from './SkipToTabs';
import { Text } from './Text';

/** The scroll distance at which the compact title takes over from the large one. */
const HANDOVER = 24;
const FADE_MS = 120;

export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      label="Settings"
      variant="tinted"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

interface Heading {
  title: string;
  subtitle?: string;
  /** Beside the Settings button. */
  action?: ReactNode;
}

function LargeTitle({ title, subtitle, action }: Heading) {
  return (
    <View className={action ? 'pr-24 pt-3' : 'pr-12 pt-3'}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" tone="second" aria-live="polite">
          {subtitle}
        </Text>
      ) : null}
      <SkipToTabs />
    </View>
  );
}

function CompactTitle({ title }: Heading) {
  return (
    <Animated.View
      testID="compact-title"
      aria-hidden
      entering={FadeIn.duration(FADE_MS)}
      exiting={FadeOut.duration(FADE_MS)}
      style={{ position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' }}
    >
      <View className="h-16 justify-center border-b border-divider bg-page px-6">
        <Text variant="heading" numberOfLines={1}>
          {title}
        </Text>
      </View>
    </Animated.View>
  );
}

function Frame({
  title,
  action,
  collapsed,
  children,
}: Heading & { collapsed: boolean; children: ReactNode }) {
  return (
    <Page>
      <View className="flex-1">
        <View className="absolute right-6 top-2.5 z-20 flex-row gap-2">
          {action}
          <SettingsButton />
        </View>
        {children}
        {collapsed && <CompactTitle title={title} />}
      </View>
    </Page>
  );
}

function useCollapse() {
  const [collapsed, setCollapsed] = useState(false);
  const onScroll = (event: NativeSyntheticEvent<NativeScrollEvent>) =>
    setCollapsed(event.nativeEvent.contentOffset.y > HANDOVER);
  return { collapsed, onScroll };
}

/** The keyboard covers the tab bar first, so the footer rises by that much less. */
function FooterOverKeyboard({ children }: { children: ReactNode }) {
  return (
    <KeyboardStickyView offset={{ opened: useBottomTabBarHeight() }}>
      <PageFooter>{children}</PageFooter>
    </KeyboardStickyView>
  );
}

/** A tab whose large title collapses as its content scrolls. */
export function TabScreen({
  children,
  footer,
  ...heading
}: Heading & { children: ReactNode; footer?: ReactNode }) {
  const { collapsed, onScroll } = useCollapse();
  return (
    <Frame {...heading} collapsed={collapsed}>
      <PageScroll onScroll={onScroll}>
        <LargeTitle {...heading} />
        {children}
      </PageScroll>
      {footer && <FooterOverKeyboard>{footer}</FooterOverKeyboard>}
    </Frame>
  );
}

const Gap = () => <View className="h-3" />;

type ListProps<Item> = Heading &
  Omit<ScreenListProps<Item>, 'ListHeaderComponent'> & {
    /** Between the title and the items. */
    header?: ReactNode;
  };

/** The same, around a long list. */
export function TabList<Item>({ title, subtitle, action, header, ...list }: ListProps<Item>) {
  const { collapsed, onScroll } = useCollapse();
  const heading = { title, subtitle, action };
  return (
    <Frame {...heading} collapsed={collapsed}>
      <ScreenList
        onScroll={onScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        // These lists reorder and refilter, and should then show their top, not follow an item.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: PAGE_MARGIN }}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <LargeTitle {...heading} />
            {header}
          </View>
        }
        {...list}
      />
    </Frame>
  );
}
