import {
  LANGUAGES,
  REPLY_TIMES,
  SESSION_FORMATS,
  SPECIALTIES,
  TEXT_LIMITS,
} from '@therapist-finder/contract';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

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

function Labelled({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-0.5">
      <Text aria-hidden variant="caption" tone="second">
        {label}
      </Text>
      {children}
    </View>
  );
}

interface LongListProps {
  control: ProfileControl;
  name: 'therapist.specialties' | 'therapist.languages';
  icon: IconName;
  label: string;
  hint: string;
  options: readonly string[];
}

/** A row that sums up the choices from a list too long to show in the form. */
function LongList({ control, name, icon, label, hint, options }: LongListProps) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange }, fieldState: { error } }) => (
        <>
          <Row
            icon={icon}
            label={label}
            danger={Boolean(error)}
            detail={error ? 'Choose again from the list.' : value.join(', ') || 'None chosen yet'}
            onPress={() => setOpen(true)}
          />
          {open && (
            <Sheet title={label} onClose={close} footer={<Button label="Done" onPress={close} />}>
              <Text variant="caption" tone="second">
                {hint}
              </Text>
              <ChipGroup
                label={label}
                options={options}
                chosen={value.filter((choice) => options.includes(choice))}
                onChange={onChange}
              />
            </Sheet>
          )}
        </>
      )}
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
          <FormField
            {...line}
            name="therapist.licence_region"
            label="Licence region"
            hint="The state or country that licenses you."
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
          <Labelled label="Session format">
            <Controller
              control={control}
              name="therapist.format"
              render={({ field: { value, onChange } }) => (
                <ChipGroup
                  label="Session format"
                  options={SESSION_FORMATS}
                  labelOf={(format) => FORMAT_LABELS[format]}
                  chosen={value}
                  onChange={onChange}
                />
              )}
            />
          </Labelled>
          <FormField
            {...essay}
            name="therapist.bio"
            label="Bio"
            hint="Who you work with, in your own words."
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
          <Labelled label="I usually reply">
            <Controller
              control={control}
              name="therapist.reply_time"
              render={({ field: { value, onChange } }) => (
                <ChipGroup
                  single
                  label="I usually reply"
                  options={REPLY_TIMES}
                  labelOf={(time) => REPLY_TIME_LABELS[time]}
                  chosen={value ? [value] : []}
                  onChange={([time]) => onChange(time ?? null)}
                />
              )}
            />
          </Labelled>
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
