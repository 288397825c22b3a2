import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Confirmation';
import { useCopy } from '@/hooks/useCopy';

interface Props {
  text: string;
  onDiscard(): unknown;
  /** Further buttons, which come first. */
  children?: ReactNode;
}

/** What can be done with writing that was never sent. */
export function KeptTextActions({ text, onDiscard, children }: Props) {
  const { isCopied, copy } = useCopy(text);
  const [asking, setAsking] = useState(false);
  return (
    <View className="-mr-2 flex-row flex-wrap justify-end">
      {children}
      <Button label={isCopied ? 'Copied' : 'Copy'} variant="plain" compact onPress={copy} />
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
