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
    let edited = false;
    // The form still holds the text if the device can't, and submitting reports its own failures.
    const ignore = () => undefined;
    draft.read(db).then((values) => {
      if (values && !edited) reset(values, { keepDefaultValues: true });
    }, ignore);
    return subscribe({
      formState: { values: true, isDirty: true },
      callback({ isDirty }) {
        if (!isDirty && !edited) return;
        edited = true;
        (isDirty ? draft.write(db, getValues()) : draft.remove(db)).catch(ignore);
      },
    });
  }, [db, draft, getValues, reset, subscribe]);
}
