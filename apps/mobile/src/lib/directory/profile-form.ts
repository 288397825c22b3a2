import {
  displayNameSchema,
  therapistEditsSchema,
  type Profile,
  type ProfileEdits,
  type TherapistEdits,
} from '@therapist-finder/contract';
import * as z from 'zod';

/** Chosen from a list, so any value that this app doesn't know came from a newer server. */
const CHOICES = {
  specialties: z.custom<TherapistEdits['specialties']>(),
  languages: z.custom<TherapistEdits['languages']>(),
  licensed_in: z.custom<TherapistEdits['licensed_in']>(),
  format: z.custom<TherapistEdits['format']>(),
  reply_time: z.custom<TherapistEdits['reply_time']>(),
};

// The accepting switch and the away date are not here: they take effect at once.
export const profileFormSchema = z.object({
  display_name: displayNameSchema,
  therapist: z
    .object(therapistEditsSchema.omit({ accepting: true, away_until: true }).shape)
    .extend(CHOICES),
});

export type ProfileValues = z.infer<typeof profileFormSchema>;

const FIELDS = profileFormSchema.shape.therapist.keyof().options;

const pick = (therapist: Partial<Record<string, unknown>> | null, names: string[]) =>
  Object.fromEntries(names.map((name) => [name, therapist?.[name]])) as ProfileValues['therapist'];

// Not validated: the operator's SQL may have stored something that the form will ask to fix.
export function valuesOf({ display_name, therapist }: Profile): ProfileValues {
  return { display_name, therapist: pick(therapist, FIELDS) };
}

/** Only the fields that differ, so that saving them undoes nothing that another device saved. */
export function editsBetween(before: ProfileValues, after: ProfileValues): ProfileEdits {
  const changed = FIELDS.filter(
    (name) => JSON.stringify(before.therapist[name]) !== JSON.stringify(after.therapist[name]),
  );
  return {
    ...(after.display_name !== before.display_name && { display_name: after.display_name }),
    therapist: pick(after.therapist, changed),
  };
}

export function withEdits(values: ProfileValues, edits: ProfileEdits): ProfileValues {
  return { ...values, ...edits, therapist: { ...values.therapist, ...edits.therapist } };
}
