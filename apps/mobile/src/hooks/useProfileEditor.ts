import { zodResolver } from '@hookform/resolvers/zod';
import {
  changesCredentials,
  displayNameSchema,
  therapistEditsSchema,
  type Profile,
} from '@therapist-finder/contract';
import { useEffect, useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';
import * as z from 'zod';

import type { StoredValue } from '@/lib/database/stored-value';
import { profileDraft } from '@/stores/form-drafts';
import { updateProfile } from '@/stores/profile';

import { useProfile } from './useAccount';
import { useFormDraft } from './useFormDraft';
import { useSubmit } from './useSubmit';

// The accepting switch is not here: it takes effect at once.
const schema = z.object({
  display_name: displayNameSchema,
  therapist: z.object(therapistEditsSchema.omit({ accepting: true }).shape),
});

type Values = z.infer<typeof schema>;
export type ProfileControl = Control<Values, unknown, Values>;

// Not validated: the operator's SQL may have stored something that the form will ask to fix.
function valuesOf({ display_name, therapist }: Profile): Values {
  const fields = schema.shape.therapist.keyof().options.map((name) => [name, therapist?.[name]]);
  return { display_name, therapist: Object.fromEntries(fields) };
}

export function useProfileEditor() {
  const profile = useProfile();
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: valuesOf(profile),
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  /** Edits that would end the verification, until the therapist agrees to that. */
  const [heldEdits, setHeldEdits] = useState<Values>();
  useFormDraft(form, profileDraft as StoredValue<Values>);

  useEffect(() => {
    if (!isDirty) form.reset(valuesOf(profile));
  }, [form, isDirty, profile]);

  async function save(edits: Values) {
    const sent = JSON.stringify(form.getValues());
    const saved = await updateProfile(edits);
    const typed = form.getValues();
    form.reset(valuesOf(saved));
    // Whatever was typed while the save was on its way stays, as a new unsaved change.
    if (JSON.stringify(typed) !== sent) form.reset(typed, { keepDefaultValues: true });
  }

  const saving = useSubmit(form, async (edits) => {
    const verified = profile.therapist?.verification === 'verified';
    if (verified && changesCredentials(profile, edits)) setHeldEdits(edits);
    else await save(edits);
  });

  return {
    ...saving,
    control: form.control,
    isDirty,
    hasFieldErrors: Object.keys(errors).length > 0,
    discard: () => form.reset(valuesOf(profile)),
    warning: heldEdits && {
      onConfirm: () => save(heldEdits),
      onClose: () => setHeldEdits(undefined),
    },
  };
}
