import { useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

import { PlayerLink } from './PlayerLink';

export function Transcript({ title, text }: { title: string; text: string }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <PlayerLink icon="book-outline" label="Read along" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          {/* Focusable, so that a keyboard can scroll it. */}
          <View tabIndex={0} className="gap-4">
            {text.split(/\n\s*\n/).map((paragraph, index) => (
              <Text key={index} tone="second">
                {paragraph.trim()}
              </Text>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
