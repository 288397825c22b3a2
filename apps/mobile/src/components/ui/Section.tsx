import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** Content under a small capital label. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View className="gap-2">
      <Text role="heading" aria-level={2} variant="label" tone="quiet">
        {title}
      </Text>
      {children}
    </View>
  );
}
