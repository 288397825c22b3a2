import { Text } from '@/components/ui/Text';

/** On the card of an entry that the server would refuse. */
export function HeldMark() {
  return (
    <Text variant="smallStrong" tone="error">
      Only on this device. Open it to see why.
    </Text>
  );
}
