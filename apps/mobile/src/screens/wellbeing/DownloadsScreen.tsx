import type { ContentItem } from '@therapist-finder/contract';
import { useState } from 'react';

import { DownloadRow } from '@/components/sleep/DownloadRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/Confirmation';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingCards } from '@/components/ui/LoadingCards';
import { Section } from '@/components/ui/Section';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useBrowseWellbeing } from '@/hooks/useBrowseWellbeing';
import { useCatalog, useMixes } from '@/hooks/useCatalog';
import { useDownloadRequests, useKeptFiles } from '@/hooks/useDownloads';
import { PLAYED_BUDGET_BYTES } from '@/lib/downloads/downloads';
import { isSameRequest } from '@/lib/downloads/downloads-state';
import { downloads } from '@/stores/downloads';

function DownloadList({ title, rows, note }: { title: string; rows: string[][]; note: string }) {
  const catalog = useCatalog().items ?? [];
  const mixes = useMixes();
  if (rows.length === 0) return null;

  function nameOf(ids: string[], items: ContentItem[]) {
    const mix = mixes.find(({ sounds }) =>
      isSameRequest(
        ids,
        sounds.map(({ item }) => item.id),
      ),
    );
    return (ids.length > 1 && mix?.name) || items.map((item) => item.title).join(' + ');
  }

  return (
    <Section title={title}>
      <Card flush className="py-1">
        {rows.map((ids) => {
          const items = ids.flatMap((id) => catalog.find((item) => item.id === id) ?? []);
          return (
            <DownloadRow
              key={ids.join()}
              title={nameOf(ids, items) || 'Audio'}
              ids={ids}
              items={items}
            />
          );
        })}
      </Card>
      <Text variant="caption" tone="quiet">
        {note}
      </Text>
    </Section>
  );
}

export function DownloadsScreen() {
  const browse = useBrowseWellbeing();
  const requests = useDownloadRequests();
  const played = Object.keys(useKeptFiles()).filter((id) => !requests.flat().includes(id));
  // The catalog is opened after the list of files, and gives them their names.
  const { items, error } = useCatalog();
  const [isConfirming, setConfirming] = useState(false);
  return (
    <StackScreen title="Downloads">
      {!items && !error ? (
        <LoadingCards count={1} />
      ) : requests.length + played.length === 0 ? (
        <EmptyState
          icon="arrow-down-circle-outline"
          title="No audio on this device"
          text="What you play or download is kept here, so it works offline."
          action={browse}
        />
      ) : (
        <>
          <DownloadList
            title="Downloaded"
            rows={requests}
            note="These stay until you remove them."
          />
          <DownloadList
            title="Kept from listening"
            rows={played.map((id) => [id])}
            note={`These play offline too. Past ${PLAYED_BUDGET_BYTES / 1e6} MB, the oldest make room.`}
          />
          <Button label="Remove all" variant="danger" onPress={() => setConfirming(true)} />
        </>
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
