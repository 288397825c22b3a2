import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRegion } from '@/hooks/useRegion';
import { chooseRegion } from '@/stores/region';

import { RegionPicker } from './RegionPicker';

/** Where a client says, changes or clears where they are. */
export function RegionSheet({ onClose }: { onClose(): void }) {
  const region = useRegion();

  function choose(code?: string) {
    chooseRegion(code);
    onClose();
  }

  return (
    <Sheet
      title="Where are you?"
      onClose={onClose}
      footer={
        region && (
          <Button label="Clear my region" variant="secondary" compact onPress={() => choose()} />
        )
      }
    >
      <Text variant="caption" tone="second">
        It’s kept on this device and used to search. A therapist sees it only if you add it to a
        request.
      </Text>
      <RegionPicker chosen={region ? [region] : []} onPick={choose} />
    </Sheet>
  );
}
