import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/Confirmation';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { Cover } from '@/components/wellbeing/Cover';
import { useBrowseWellbeing } from '@/hooks/useBrowseWellbeing';
import { useCatalog } from '@/hooks/useCatalog';
import { useKeptFiles } from '@/hooks/useDownloads';
import { hasAudio } from '@/lib/audio/layer';
import { sizeLabel } from '@/lib/catalog/labels';
import { PLAYED_BUDGET_BYTES } from '@/lib/downloads/downloads';
import { downloads } from '@/stores/downloads';

function KeptList({ title, pinned, note }: { title: string; pinned: boolean; note: string }) {
  const kept = useKeptFiles();
  const audio = useCatalog().items?.filter(hasAudio) ?? [];
  const items = audio.filter(({ audio_url }) => kept[audio_url]?.pinned === pinned);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Card flush className="py-1">
        {items.map((item) => (
          <View key={item.id} className="flex-row items-center gap-3 py-2 pl-3 pr-1">
            <Cover item={item} className="h-11 w-11 rounded-sm" />
            <View className="flex-1">
              <Text>{item.title}</Text>
              <Text variant="caption" tone="quiet">
                {sizeLabel(kept[item.audio_url]!.bytes)}
              </Text>
            </View>
            <IconButton
              icon="trash-outline"
              label={`Remove ${item.title}`}
              variant="quiet"
              onPress={() => downloads.remove(item.audio_url)}
            />
          </View>
        ))}
      </Card>
      <Text variant="caption" tone="quiet">
        {note}
      </Text>
    </Section>
  );
}

export function DownloadsScreen() {
  const browse = useBrowseWellbeing();
  const isEmpty = Object.keys(useKeptFiles()).length === 0;
  // The catalog is opened after the list of files, and gives them their names.
  const { items, error } = useCatalog();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <StackScreen title="Downloads">
      <KeptList title="Downloaded" pinned note="These stay until you remove them." />
      <KeptList
        title="Kept from listening"
        pinned={false}
        note={`These play offline too. Past ${PLAYED_BUDGET_BYTES / 1e6} MB, the oldest make room.`}
      />
      {!items && !error ? (
        <LoadingCards count={1} />
      ) : isEmpty ? (
        <EmptyState
          icon="arrow-down-circle-outline"
          title="No audio on this device"
          text="What you play or download is kept here, so it works offline."
          action={browse}
        />
      ) : (
        <Button label="Remove all" variant="danger" onPress={() => setConfirming(true)} />
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Remove all audio?"
          text="Everything will need a connection to play again."
          confirmLabel="Remove all audio"
          danger
          onConfirm={() => downloads.removeAll()}
          onClose={() => setConfirming(false)}
        />
      )}
    </StackScreen>
  );
}
