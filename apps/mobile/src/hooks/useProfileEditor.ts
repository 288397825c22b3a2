import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal, type Profile } from '@therapist-finder/contract';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useForm, useFormState, type Control } from 'react-hook-form';

import type { StoredValue } from '@/lib/database/stored-value';
import {
  editsBetween,
  profileFormSchema,
  valuesOf,
  withEdits,
  type ProfileValues,
} from '@/lib/directory/profile-form';
import { profileDraft } from '@/stores/form-drafts';
import { askForAnotherReview, updateProfile } from '@/stores/profile';

import { useProfile } from './useAccount';
import { useFormDraft } from './useFormDraft';
import { useSubmit } from './useSubmit';

export type ProfileControl = Control<ProfileValues, unknown, ProfileValues>;

/** The form shows the saved profile, with this device's unsaved edits on top. */
export function useProfileEditor() {
  const profile = useProfile();
  const form = useForm<ProfileValues, unknown, ProfileValues>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: valuesOf(profile),
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  const saved = useRef(valuesOf(profile));
  const isSending = useRef(false);
  const [isWarning, setIsWarning] = useState(false);

  const draft = useMemo<StoredValue<ProfileValues>>(
    () => ({
      read: (db) => profileDraft.read(db).then((edits) => edits && withEdits(saved.current, edits)),
      write: (db, values) => profileDraft.write(db, editsBetween(saved.current, values)),
      remove: profileDraft.remove,
    }),
    [],
  );
  useFormDraft(form, draft);

  /** Shows a newer profile, and keeps what was edited since `since`. */
  const show = useCallback(
    (newer: Profile, since: ProfileValues) => {
      const unsaved = editsBetween(since, form.getValues());
      saved.current = valuesOf(newer);
      form.reset(saved.current, { keepErrors: true });
      form.reset(withEdits(saved.current, unsaved), { keepDefaultValues: true, keepErrors: true });
    },
    [form],
  );

  useEffect(() => {
    if (!isSending.current) show(profile, saved.current);
  }, [profile, show]);

  async function send(keep_verification: boolean) {
    const edits = editsBetween(saved.current, form.getValues());
    const sent = withEdits(saved.current, edits);
    isSending.current = true;
    const reply = updateProfile({ ...edits, keep_verification });
    show(await reply.finally(() => (isSending.current = false)), sent);
  }

  // Only the server knows whether the therapist is verified at this moment.
  const saveOrWarn = (then?: () => Promise<void>) =>
    send(true).then(then, (error: unknown) => {
      if (!(error instanceof Refusal && error.detail.code === 'needs_review')) throw error;
      setIsWarning(true);
    });

  return {
    saving: useSubmit(form, () => saveOrWarn()),
    resubmitting: useSubmit(form, () => saveOrWarn(askForAnotherReview)),
    control: form.control,
    isDirty,
    hasFieldErrors: Object.keys(errors).length > 0,
    discard: () => form.reset(saved.current),
    warning: isWarning && { onConfirm: () => send(false), onClose: () => setIsWarning(false) },
  };
}
