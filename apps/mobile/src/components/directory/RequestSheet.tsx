import { zodResolver } from '@hookform/resolvers/zod';
import {
  connectionRequestSchema,
  licenceCoverage,
  regionName,
  TEXT_LIMITS,
  type Therapist,
} from '@therapist-finder/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { ErrorNotice, Notice } from '@/components/ui/Notice';
import { Row, RowGroup, SwitchRow } from '@/components/ui/Rows';
import { Sheet } from '@/components/ui/Sheet';
import { useProfile } from '@/hooks/useAccount';
import { useFormDraft } from '@/hooks/useFormDraft';
import { useRegion } from '@/hooks/useRegion';
import { useSubmit } from '@/hooks/useSubmit';
import { chat } from '@/stores/chat';
import { requestDraft } from '@/stores/form-drafts';
import { chooseRegion } from '@/stores/region';

import { RegionPicker } from './RegionPicker';

const schema = connectionRequestSchema.pick({ request_message: true });

/** The request form, which shows everything that the therapist will be sent. */
export function RequestSheet({ therapist, onClose }: { therapist: Therapist; onClose(): void }) {
  const { display_name } = useProfile();
  const region = useRegion();
  const [sharesRegion, setSharesRegion] = useState(false);
  const [picking, setPicking] = useState(false);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { request_message: '' } });
  useFormDraft(form, requestDraft);
  const { submit, busy, error } = useSubmit(form, async ({ request_message }) => {
    const shared = sharesRegion ? region : undefined;
    await chat().request({ therapist_id: therapist.id, request_message, region: shared });
    form.reset();
    onClose();
  });

  function pick(code: string) {
    chooseRegion(code);
    setSharesRegion(true);
    setPicking(false);
  }

  if (picking) {
    return (
      <Sheet title="Where will you be?" onClose={() => setPicking(false)}>
        <RegionPicker chosen={[]} onPick={pick} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={`Connect with ${therapist.display_name}`}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} onRetry={submit} />
          <Button label="Send request" busy={busy} onPress={submit} />
        </>
      }
    >
      <RowGroup title="What they’ll see">
        <Row icon="person-outline" label={display_name} detail="Your name" />
        {region ? (
          <SwitchRow
            icon="location-outline"
            label={`Share that I’m in ${regionName(region)}`}
            detail="So they can check their licence"
            value={sharesRegion}
            onChange={setSharesRegion}
          />
        ) : (
          <Row
            icon="location-outline"
            label="Add where you are"
            detail="Optional, so they can check their licence"
            onPress={() => setPicking(true)}
          />
        )}
      </RowGroup>
      {region && licenceCoverage(therapist.licensed_in, region) === 'outside' && (
        <Notice
          variant="caution"
          icon="alert-circle"
          text={`They don’t list a licence for ${regionName(region)}, so they may not be able to see you.`}
        />
      )}
      <FormField
        control={form.control}
        name="request_message"
        label="Message (optional)"
        placeholder="What would you like help with?"
        hint="Nothing else is shared: not your email address, your moods or your journal."
        multiline
        limit={TEXT_LIMITS.requestMessage}
      />
    </Sheet>
  );
}
