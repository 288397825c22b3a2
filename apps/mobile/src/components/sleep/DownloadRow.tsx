import type { ContentItem } from '@therapist-finder/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Covers } from '@/components/wellbeing/Cover';
import { useDownload, useKeptFiles } from '@/hooks/useDownloads';
import { downloadLabel, sizeLabel } from '@/lib/catalog/labels';
import { downloads } from '@/stores/downloads';

import { RemoveDownloadSheet } from './RemoveDownloadSheet';

interface Props {
  title: string;
  ids: string[];
  /** Those of `ids` that the catalog has. */
  items: ContentItem[];
}

/** An item, or a mix's sounds together, in the list of what is on the device. */
export function DownloadRow({ title, ids, items }: Props) {
  const [isConfirming, setConfirming] = useState(false);
  const status = useDownload(ids);
  const kept = useKeptFiles();
  const bytes = ids.reduce((sum, id) => sum + (kept[id]?.bytes ?? 0), 0);
  return (
    <View className="flex-row items-center py-2 pl-3 pr-1">
      <Covers items={items} className="h-11 w-11 rounded-sm" />
      <View className="flex-1 px-3">
        <Text>{title}</Text>
        <Text variant="caption" tone={status === 'failed' ? 'error' : 'quiet'}>
          {downloadLabel(status) ?? sizeLabel(bytes)}
        </Text>
      </View>
      {status === 'failed' && (
        <IconButton
          icon="refresh"
          label={`Try again: ${title}`}
          variant="quiet"
          onPress={() => downloads.retry()}
        />
      )}
      <IconButton
        icon="trash-outline"
        label={`Remove ${title}`}
        variant="quiet"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <RemoveDownloadSheet title={title} ids={ids} onClose={() => setConfirming(false)} />
      )}
    </View>
  );
}
