import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { formatDay } from '@/lib/dates';

import { MoodForm } from './MoodForm';

interface Props {
  days: string[];
  today: string;
  onClose(): void;
}

export function MissedDaySheet({ days, today, onClose }: Props) {
  const [day, setDay] = useState<string>();
  return (
    <Sheet title={day ? formatDay(day, today, 'long') : 'Which day?'} onClose={onClose}>
      {day ? (
        <>
          <MoodForm day={day} />
          <Button label="Done" onPress={onClose} />
        </>
      ) : (
        <RowGroup>
          {days.map((missed) => (
            <Row
              key={missed}
              icon="calendar-outline"
              label={formatDay(missed, today, 'long')}
              onPress={() => setDay(missed)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
