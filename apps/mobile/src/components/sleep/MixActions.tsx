import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Confirmation';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { useMixes } from '@/hooks/useCatalog';
import { useListening, usePlayback } from '@/hooks/usePlayback';
import { useSubmit } from '@/hooks/useSubmit';
import { isSameName, MIX_NAME_LIMIT, mixNameSchema } from '@/lib/audio/mixes';
import { deleteMix, saveMix } from '@/stores/mixes';

function SaveMixSheet({ name, onClose }: { name: string; onClose(): void }) {
  const form = useForm({ resolver: zodResolver(mixNameSchema), defaultValues: { name } });
  const typed = useWatch({ control: form.control, name: 'name' });
  const replaces = useListening(({ mixes }) => mixes.some((mix) => isSameName(mix.name, typed)));
  const { submit } = useSubmit(form, async (values) => {
    saveMix(values.name);
    onClose();
  });
  return (
    <Sheet
      title="Save this mix"
      onClose={onClose}
      footer={<Button label={replaces ? 'Replace' : 'Save'} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        hint={replaces ? 'You already have a mix with this name.' : 'It will play offline too.'}
        limit={MIX_NAME_LIMIT}
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

/** Saves sounds that differ from their mix or have none, and deletes a mix of the listener's own. */
export function MixActions() {
  const [sheet, setSheet] = useState<'save' | 'delete' | null>(null);
  const close = () => setSheet(null);
  const sounds = usePlayback((state) => state.sounds);
  const name = usePlayback((state) => state.mixName);
  const hasItem = usePlayback(({ item }) => item !== null);
  const own = useListening(({ mixes }) => mixes.find((mix) => mix.name === name));
  const named = useMixes().find((mix) => mix.name === name);
  // Under an item a mix is turned down, which is no change to it.
  const isSaved =
    named && (hasItem || sounds.every((one, at) => one.level === named.sounds[at]?.level));
  const action = isSaved || sounds.length < 2 ? own && !hasItem && 'delete' : 'save';
  return (
    <>
      {action ? (
        <Button
          label={action === 'save' ? 'Save this mix' : 'Delete this mix'}
          variant="plain"
          compact
          onPress={() => setSheet(action)}
        />
      ) : null}
      {sheet === 'save' && <SaveMixSheet name={own?.name ?? ''} onClose={close} />}
      {sheet === 'delete' && own && (
        <ConfirmSheet
          title="Delete this mix?"
          text={`“${own.name}” and its download will be removed from this device.`}
          confirmLabel="Delete"
          danger
          onConfirm={() => deleteMix(own)}
          onClose={close}
        />
      )}
    </>
  );
}
