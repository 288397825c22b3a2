import {
  LANGUAGES,
  REGION_CODES,
  REPLY_TIMES,
  SESSION_FORMATS,
  SPECIALTIES,
  TEXT_LIMITS,
} from '@therapist-finder/contract';
import { useState, type ComponentProps } from 'react';
import { Controller, useController, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { RegionPicker } from '@/components/directory/RegionPicker';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FormField } from '@/components/ui/FormField';
import { Row, RowGroup } from '@/components/ui/Rows';
import type { IconName } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FORMAT_LABELS, REPLY_TIME_LABELS } from '@/constants/wording';
import type { ProfileControl } from '@/hooks/useProfileEditor';
import { listRegions } from '@/lib/directory/therapist-wording';

function LabelledChips<Option extends string>(chips: ComponentProps<typeof ChipGroup<Option>>) {
  return (
    <View className="gap-0.5">
      <Text aria-hidden variant="caption" tone="second">
        {chips.label}
      </Text>
      <ChipGroup {...chips} />
    </View>
  );
}

interface LongListProps {
  control: ProfileControl;
  name: 'therapist.specialties' | 'therapist.languages' | 'therapist.licensed_in';
  icon: IconName;
  label: string;
  hint: string;
  options: readonly string[];
}

/** A row that sums up the choices from a list too long to show in the form. */
function LongList({ control, name, icon, label, hint, options }: LongListProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const chosen: string[] = value;
  const isRegions = name === 'therapist.licensed_in';
  const summary = isRegions ? listRegions(chosen) : chosen.join(', ');
  const toggleRegion = (code: string) =>
    onChange(
      chosen.includes(code) ? chosen.filter((other) => other !== code) : [...chosen, code].sort(),
    );

  return (
    <>
      <Row
        icon={icon}
        label={label}
        danger={Boolean(error)}
        detail={error ? 'Choose again from the list.' : summary || 'None chosen yet'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={close} footer={<Button label="Done" onPress={close} />}>
          <Text variant="caption" tone="second">
            {hint}
          </Text>
          {isRegions ? (
            <RegionPicker multiple chosen={chosen} onPick={toggleRegion} />
          ) : (
            <ChipGroup label={label} options={options} chosen={chosen} onChange={onChange} />
          )}
        </Sheet>
      )}
    </>
  );
}

function TownField({ control }: { control: ProfileControl }) {
  const format = useWatch({ control, name: 'therapist.format' });
  const { errors } = useFormState({ control, name: 'therapist.town' });
  if (!format.includes('in_person') && !errors.therapist?.town) return null;
  return (
    <FormField
      control={control}
      name="therapist.town"
      label="Town"
      hint="Where you see people in person. Not a street address."
      limit={TEXT_LIMITS.displayName}
      autoCapitalize="words"
    />
  );
}

export function ProfileFields({ control }: { control: ProfileControl }) {
  const line = { control, limit: TEXT_LIMITS.profileField };
  const essay = { control, limit: TEXT_LIMITS.profileEssay, multiline: true };
  return (
    <View className="gap-6 pt-2">
      <Section title="What we verify">
        <View className="gap-4">
          <FormField
            control={control}
            name="display_name"
            label="Name"
            limit={TEXT_LIMITS.displayName}
            autoCapitalize="words"
          />
          <FormField
            {...line}
            name="therapist.title"
            label="Title"
            hint="Such as Clinical psychologist."
          />
          <FormField
            {...line}
            name="therapist.credentials"
            label="Credentials"
            hint="Your qualification, and your licence or registration number."
          />
          <RowGroup>
            <LongList
              control={control}
              name="therapist.licensed_in"
              icon="earth-outline"
              label="Licensed in"
              hint="Choose a whole country only if your licence covers all of it."
              options={REGION_CODES}
            />
          </RowGroup>
          <FormField
            {...line}
            name="therapist.licence_region"
            label="Licence region"
            hint="In your own words. Optional, once you have chosen above."
          />
        </View>
      </Section>

      <Section title="How clients find you">
        <View className="gap-4">
          <RowGroup>
            <LongList
              control={control}
              name="therapist.specialties"
              icon="heart-outline"
              label="Specialties"
              hint="The first three you choose show on your card in Find."
              options={SPECIALTIES}
            />
            <LongList
              control={control}
              name="therapist.languages"
              icon="language-outline"
              label="Languages"
              hint="Choose every language you work in."
              options={LANGUAGES}
            />
          </RowGroup>
          <Controller
            control={control}
            name="therapist.format"
            render={({ field: { value, onChange } }) => (
              <LabelledChips
                label="Session format"
                options={SESSION_FORMATS}
                labelOf={(format) => FORMAT_LABELS[format]}
                chosen={value}
                onChange={onChange}
              />
            )}
          />
          <TownField control={control} />
          <FormField
            {...line}
            name="therapist.fees"
            label="Sessions and fees"
            hint="Such as 50 minutes, $90, with some reduced places. The app takes no payments."
          />
          <FormField
            {...essay}
            name="therapist.bio"
            label="Bio"
            hint="Who you work with. Its first lines show on your card in Find."
          />
          <FormField
            {...essay}
            name="therapist.approach"
            label="Approach"
            hint="What working with you is like."
          />
        </View>
      </Section>

      <Section title="Between sessions">
        <View className="gap-4">
          <Controller
            control={control}
            name="therapist.reply_time"
            render={({ field: { value, onChange } }) => (
              <LabelledChips
                single
                label="I usually reply"
                options={REPLY_TIMES}
                labelOf={(time) => REPLY_TIME_LABELS[time]}
                chosen={value ? [value] : []}
                onChange={([time]) => onChange(time ?? null)}
              />
            )}
          />
          <FormField
            {...line}
            name="therapist.away_note"
            label="Away note"
            hint="Shown on your profile and above your chats, until you clear it."
          />
        </View>
      </Section>
    </View>
  );
}
