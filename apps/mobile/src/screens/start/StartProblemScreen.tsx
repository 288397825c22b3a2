import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Page, PageScroll } from '@/components/ui/Page';

/** Replaces the whole app when it can't be shown. */
export function StartProblemScreen(problem: ComponentProps<typeof EmptyState>) {
  return (
    <Page>
      <PageScroll>
        <View className="grow justify-center">
          <EmptyState {...problem} />
        </View>
      </PageScroll>
    </Page>
  );
}
