import { View } from 'react-native';

import { Card } from './Card';

/** The outline of a list that is on its way. It holds still: nothing here should hurry anyone. */
export function LoadingCards({ count = 3 }: { count?: number }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="gap-4">
          <View className="flex-row items-center gap-3">
            <View className="h-14 w-14 rounded-full bg-raised" />
            <View className="flex-1 gap-2">
              <View className="h-4 w-3/5 rounded-full bg-raised" />
              <View className="h-3 w-2/5 rounded-full bg-raised" />
            </View>
          </View>
          <View className="h-3 w-4/5 rounded-full bg-raised" />
        </Card>
      ))}
    </View>
  );
}
