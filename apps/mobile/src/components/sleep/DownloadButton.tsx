import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useDownload } from '@/hooks/useDownloads';
import { downloads } from '@/stores/downloads';

import { ProgressRing } from './ProgressRing';
import { RemoveDownloadSheet } from './RemoveDownloadSheet';

/** For an item, or for a mix's sounds together. */
export function DownloadButton({ title, ids }: { title: string; ids: string[] }) {
  const download = useDownload(ids);
  const [isConfirming, setConfirming] = useState(false);

  const button =
    typeof download === 'number'
      ? {
          'aria-label': `Cancel download, ${download}% done`,
          onPress: () => downloads.remove(ids),
          children: (
            <>
              <ProgressRing percent={download} />
              <View className="absolute h-2 w-2 bg-sage" />
            </>
          ),
        }
      : download === 'done'
        ? {
            'aria-label': 'Remove download',
            onPress: () => setConfirming(true),
            children: <Icon name="arrow-down-circle" size={28} color="action" />,
          }
        : {
            'aria-label': 'Download',
            onPress: () => downloads.download(ids),
            children: <Icon name="arrow-down-circle-outline" size={28} color="main" />,
          };

  return (
    <>
      <Touchable className="h-11 w-11 items-center justify-center rounded-full" {...button} />
      {isConfirming && (
        <RemoveDownloadSheet title={title} ids={ids} onClose={() => setConfirming(false)} />
      )}
    </>
  );
}
