import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Page, PageFooter, PageScroll } from './Page';
import { ScreenList, type ScreenListProps } from './ScreenList';
import { Text } from './Text';

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />;
}

interface Props {
  title?: string;
  /** At the header's right. */
  action?: ReactNode;
  footer?: ReactNode;
  /** Turn off for content that scrolls by itself; it then sets its own margins. */
  scroll?: boolean;
  children: ReactNode;
}

/** A screen pushed over the tabs. */
export function StackScreen({ title, action, footer, scroll = true, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <View className="min-h-14 flex-row items-center gap-1 px-2">
        <BackButton />
        <View className="flex-1">
          {title ? (
            <Text role="heading" variant="heading" numberOfLines={2} className="text-center">
              {title}
            </Text>
          ) : null}
        </View>
        <View className="min-w-11 flex-row">{action}</View>
      </View>
      {scroll ? <PageScroll bottomInset={footer ? 0 : bottom}>{children}</PageScroll> : children}
      {footer && <PageFooter bottomInset={bottom}>{footer}</PageFooter>}
    </Page>
  );
}

/** A long list that fills a `StackScreen`, inside the page margin and clear of the home bar. */
export function StackList<Item>(list: ScreenListProps<Item>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScreenList
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom: bottom }}
      {...list}
    />
  );
}
