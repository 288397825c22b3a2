import type { ContentItem, ContentKind } from '@therapist-finder/contract';
import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { mediaUrl } from '@/lib/api/media-url';

const EMBLEMS: Record<ContentKind, IconName> = {
  story: 'moon',
  sleep_sound: 'musical-notes',
  meditation: 'leaf',
  breathing: 'radio-button-on',
  exercise: 'body',
};

/** An item's picture, over an emblem that shows while it loads or if there is none. */
export function Cover({ item, className }: { item: ContentItem; className: string }) {
  return (
    <View className={clsx('items-center justify-center overflow-hidden bg-sage-wash', className)}>
      <Icon name={EMBLEMS[item.kind]} size={28} color="decoration" />
      {item.cover_url && (
        <Image
          source={mediaUrl(item.cover_url)}
          recyclingKey={item.id}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** One item's picture, or a mix's side by side. */
export function Covers({
  items,
  className,
  children,
  ...props
}: ViewProps & { items: ContentItem[] }) {
  return (
    <View className={clsx('flex-row overflow-hidden', className)} {...props}>
      {items.map((item) => (
        <Cover key={item.id} item={item} className="flex-1" />
      ))}
      {children}
    </View>
  );
}
