import { View } from 'react-native';

export function LoadingShelves() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-6 pt-3">
      {[0, 1, 2].map((shelf) => (
        <View key={shelf} className="gap-4">
          <View className="h-4 w-2/5 rounded-full bg-raised" />
          <View className="flex-row gap-3">
            <View className="h-40 flex-1 rounded-lg bg-raised" />
            <View className="h-40 flex-1 rounded-lg bg-raised" />
          </View>
        </View>
      ))}
    </View>
  );
}
