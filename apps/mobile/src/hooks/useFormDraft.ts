import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { StoredValue } from '@/lib/database/stored-value';

import { useAccount } from './useAccount';

/** Keeps a form's unsaved values on the device, so leaving or restarting doesn't lose them. */
export function useFormDraft<Typed extends FieldValues, Valid>(
  { reset, subscribe, getValues }: UseFormReturn<Typed, unknown, Valid>,
  draft: StoredValue<Typed>,
): void {
  const { db } = useAccount();
  useEffect(() => {
    let changes = 0;
    // The form still holds the text if the device can't, and submitting reports its own failures.
    const ignore = () => undefined;
    draft.read(db).then((values) => {
      if (values && changes === 0) reset(values, { keepDefaultValues: true });
    }, ignore);
    return subscribe({
      formState: { values: true, isDirty: true },
      callback({ isDirty }) {
        if (!isDirty && changes === 0) return;
        changes += 1;
        const change = changes;
        // Only a tick's last state is stored. A form that is reset and refilled is clean in
        // between, and closing the app just after storing that would lose the draft.
        queueMicrotask(() => {
          if (change !== changes) return;
          (isDirty ? draft.write(db, getValues()) : draft.remove(db)).catch(ignore);
        });
      },
    });
  }, [db, draft, getValues, reset, subscribe]);
}
