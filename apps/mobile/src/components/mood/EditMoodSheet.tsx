import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Confirmation } from '@/components/ui/Confirmation';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteMood } from '@/hooks/useMoodForm';

import { MoodForm } from './MoodForm';

interface Props {
  day: string;
  dayName: string;
  onClose(): void;
}

export function EditMoodSheet({ day, dayName, onClose }: Props) {
  const [isAsking, setAsking] = useState(false);
  const deleteMood = useDeleteMood(day);
  return (
    <Sheet title={isAsking ? 'Delete this entry?' : dayName} onClose={onClose}>
      {isAsking ? (
        <Confirmation
          text="It will be removed from all your devices."
          confirmLabel="Delete"
          danger
          onConfirm={() => deleteMood().then(onClose)}
          onClose={() => setAsking(false)}
        />
      ) : (
        <>
          <MoodForm day={day} />
          <View className="gap-2">
            <Button label="Done" onPress={onClose} />
            <Button label="Delete entry" variant="danger" onPress={() => setAsking(true)} />
          </View>
        </>
      )}
    </Sheet>
  );
}
