import type { ContentItem } from '@therapist-finder/contract';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { OFFLINE_AUDIO } from '@/constants/wording';
import { useDownload } from '@/hooks/useDownloads';
import { downloadLabel } from '@/lib/catalog/labels';

import { Covers } from './Cover';

const MARKS = {
  Playing: 'volume-medium',
  Heard: 'checkmark',
} satisfies Record<string, IconName>;

interface Props {
  title: string;
  summary: string;
  /** One item, or a mix's sounds. */
  items: ContentItem[];
  mark?: keyof typeof MARKS;
  needsNetwork: boolean;
  className?: string;
  onPress(): void;
}

export function CoverCard({
  title,
  summary,
  items,
  mark,
  needsNetwork,
  className,
  onPress,
}: Props) {
  const download = useDownload(items.map(({ id }) => id));
  const downloadNote = downloadLabel(download);
  return (
    <Card flush className={className} onPress={needsNetwork ? undefined : onPress}>
      <Covers items={items} className="aspect-[3/2] w-full">
        {needsNetwork && (
          <View className="absolute inset-0 items-center justify-center bg-scrim p-1">
            <View className="rounded-md bg-card px-2 py-1">
              <Text variant="small" tone="second" className="text-center">
                {OFFLINE_AUDIO}
              </Text>
            </View>
          </View>
        )}
        {typeof download === 'number' && (
          <View
            className="absolute bottom-0 left-0 h-1 bg-action"
            style={{ width: `${download}%` }}
          />
        )}
      </Covers>
      <View className="grow justify-between gap-0.5 px-3 pb-3 pt-2.5">
        <Text variant="captionStrong" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="small" tone={download === 'failed' ? 'error' : 'quiet'}>
          {downloadNote ?? summary}
        </Text>
      </View>
      {mark && !needsNetwork && (
        <View className="absolute left-2 top-2 min-h-6 flex-row items-center gap-1 rounded-full bg-card px-2">
          <Icon name={MARKS[mark]} size={14} color="sage" />
          <Text variant="small" tone="sage">
            {mark}
          </Text>
        </View>
      )}
      {download === 'done' && (
        <View className="absolute right-2 top-2 h-6 w-6 items-center justify-center rounded-full bg-action">
          <Icon name="arrow-down" size={14} color="on-action" label="Downloaded" />
        </View>
      )}
    </Card>
  );
}
