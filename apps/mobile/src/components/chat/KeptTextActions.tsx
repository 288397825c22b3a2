import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Confirmation';

/** What can be done with writing that was never sent. */
export function KeptTextActions({ text, onDiscard }: { text: string; onDiscard(): unknown }) {
  const [copied, setCopied] = useState<string>();
  const [asking, setAsking] = useState(false);
  return (
    <View className="-mr-2 flex-row flex-wrap justify-end">
      <Button
        label={copied === text ? 'Copied' : 'Copy'}
        variant="plain"
        compact
        onPress={async () => (await setStringAsync(text)) && setCopied(text)}
      />
      <Button label="Discard" variant="plain" compact onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title="Discard this message?"
          text="Its text will be removed from this device."
          confirmLabel="Discard message"
          cancelLabel="Keep it"
          danger
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
