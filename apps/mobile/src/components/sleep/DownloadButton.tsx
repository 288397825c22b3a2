import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { ConfirmSheet } from '@/components/ui/Confirmation';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useDownload } from '@/hooks/useDownloads';
import { usePalette } from '@/hooks/usePalette';
import type { AudioItem } from '@/lib/audio/layer';
import { downloads } from '@/stores/downloads';

const RING = { cx: 13, cy: 13, r: 11, strokeWidth: 2.5, fill: 'none' };
const AROUND = 2 * Math.PI * RING.r;

function Ring({ percent }: { percent: number }) {
  const palette = usePalette();
  return (
    <View className="items-center justify-center">
      <View style={{ transform: [{ rotate: '-90deg' }] }}>
        <Svg width={26} height={26}>
          <Circle {...RING} stroke={palette.outline} />
          <Circle
            {...RING}
            stroke={palette.sage}
            strokeDasharray={[(AROUND * percent) / 100, AROUND]}
          />
        </Svg>
      </View>
      <View className="absolute h-2 w-2 bg-sage" />
    </View>
  );
}

export function DownloadButton({ item: { title, audio_url } }: { item: AudioItem }) {
  const download = useDownload(audio_url);
  const [isConfirming, setConfirming] = useState(false);
  const remove = () => downloads.remove(audio_url);

  const button =
    typeof download === 'number'
      ? {
          'aria-label': `Cancel download, ${download}% done`,
          onPress: remove,
          children: <Ring percent={download} />,
        }
      : download === 'done'
        ? {
            'aria-label': 'Remove download',
            onPress: () => setConfirming(true),
            children: <Icon name="arrow-down-circle" size={28} color="action" />,
          }
        : {
            'aria-label': 'Download',
            onPress: () => downloads.download(audio_url),
            children: <Icon name="arrow-down-circle-outline" size={28} color="main" />,
          };

  return (
    <>
      <Touchable className="h-11 w-11 items-center justify-center rounded-full" {...button} />
      {isConfirming && (
        <ConfirmSheet
          title="Remove this download?"
          text={`“${title}” will need a connection to play again.`}
          confirmLabel="Remove"
          danger
          onConfirm={remove}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
