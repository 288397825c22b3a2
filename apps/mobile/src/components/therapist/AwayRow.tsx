import { useMutation } from '@tanstack/react-query';
import { MOST_DAYS_AWAY } from '@therapist-finder/contract';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DayField } from '@/components/ui/DayField';
import { ErrorNotice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { ErrorText, Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/lib/dates';
import { describeAway } from '@/lib/directory/therapist-wording';
import { updateProfile } from '@/stores/profile';

function AwaySheet({ saved, onClose }: { saved: string | null; onClose(): void }) {
  const today = useToday();
  const [day, setDay] = useState(saved ?? addDays(today, 7));
  const [min, max] = [addDays(today, 1), addDays(today, MOST_DAYS_AWAY)];
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => updateProfile({ therapist: { away_until: day } }),
    onSuccess: onClose,
  });
  const isPossible = day.length === min.length && day >= min && day <= max;

  return (
    <Sheet
      title="Time away"
      onClose={onClose}
      footer={<Button label="Set date" disabled={!isPossible} busy={isPending} onPress={mutate} />}
    >
      <Text tone="second">
        Choose your first day back. Until then, clients see that date in place of your usual reply
        time. They can still write to you.
      </Text>
      <DayField label="First day back" value={day} min={min} max={max} onChange={setDay} />
      {!isPossible && <ErrorText text="Choose a day after today, within two years." />}
      <ErrorNotice error={error} onRetry={mutate} />
    </Sheet>
  );
}

export function AwayRow({ awayUntil }: { awayUntil: string | null }) {
  const [open, setOpen] = useState(false);
  const away = describeAway({ away_until: awayUntil }, useToday());
  return (
    <>
      <Row
        icon="moon-outline"
        label="Time away"
        detail={away ? 'Change the date' : 'Tell clients when you’ll be back'}
        onPress={() => setOpen(true)}
      />
      {open && <AwaySheet saved={away ? awayUntil : null} onClose={() => setOpen(false)} />}
    </>
  );
}
