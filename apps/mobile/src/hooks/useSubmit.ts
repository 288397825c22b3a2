import { useMutation } from '@tanstack/react-query';
import { Refusal } from '@therapist-finder/contract';
import { useRef } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

/**
 * Validates a form and sends it. The server's complaints about a field appear beside that field;
 * any other failure is `error`. What was typed stays either way.
 */
export function useSubmit<Typed extends FieldValues, Valid>(
  form: UseFormReturn<Typed, unknown, Valid>,
  send: (values: Valid) => Promise<unknown>,
) {
  // State would lag behind a double tap.
  const sending = useRef(false);

  async function sendAndPlaceErrors(values: Valid) {
    try {
      await send(values);
    } catch (error) {
      const problems = Object.entries((error instanceof Refusal && error.detail.fields) || {});
      const ours = problems.filter(([name]) => form.getValues(name as Path<Typed>) !== undefined);
      if (ours.length === 0) throw error;
      for (const [name, message] of ours) {
        form.setError(name as Path<Typed>, { message }, { shouldFocus: true });
      }
    }
  }

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => form.handleSubmit(sendAndPlaceErrors)(),
    onSettled: () => void (sending.current = false),
  });

  function submit() {
    if (sending.current) return;
    sending.current = true;
    mutate();
  }

  return { submit, busy: isPending, error };
}
