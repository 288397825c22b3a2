import {
  LANGUAGES,
  regionName,
  SESSION_FORMATS,
  SPECIALTIES,
  type DirectoryFilters,
} from '@therapist-finder/contract';
import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FORMAT_LABELS } from '@/constants/wording';

import { NotSureSheet } from './NotSureSheet';

/** A chip that opens its choices in a sheet, and names what is chosen. */
function Filter<Option extends string>(choices: ComponentProps<typeof ChipGroup<Option>>) {
  const { label, chosen, single, labelOf = String, onChange } = choices;
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const [first] = chosen;
  const summary = single && first ? labelOf(first) : `${label} · ${chosen.length}`;

  function chooseAndClose(next: Option[]) {
    onChange(next);
    close();
  }

  return (
    <>
      <Chip
        role="button"
        label={first ? summary : label}
        selected={Boolean(first)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={label}
          onClose={close}
          footer={
            <View className="flex-row gap-3">
              <Button
                label="Any"
                variant="secondary"
                className="flex-1"
                onPress={() => chooseAndClose([])}
              />
              <Button label="Done" className="flex-1" onPress={close} />
            </View>
          }
        >
          <ChipGroup {...choices} onChange={single ? chooseAndClose : onChange} />
        </Sheet>
      )}
    </>
  );
}

interface Props {
  filters: DirectoryFilters;
  onChange(filters: DirectoryFilters): void;
  onChooseRegion(): void;
}

export function FilterBar({ filters, onChange, onChooseRegion }: Props) {
  const { specialty = [], language, format, accepting, region, town } = filters;
  const [asking, setAsking] = useState(false);
  const set = (change: DirectoryFilters) => onChange({ ...filters, ...change });
  return (
    <View className="-my-1 flex-row flex-wrap gap-x-2">
      <Chip
        role="button"
        label={region ? regionName(region) : 'Region'}
        selected={Boolean(region)}
        onPress={onChooseRegion}
      />
      <Filter
        label="Specialty"
        options={SPECIALTIES}
        chosen={specialty}
        onChange={(chosen) => set({ specialty: chosen.length ? chosen : undefined })}
      />
      <Filter
        single
        label="Language"
        options={LANGUAGES}
        chosen={language ? [language] : []}
        onChange={([chosen]) => set({ language: chosen })}
      />
      <Filter
        single
        label="Format"
        options={SESSION_FORMATS}
        labelOf={(option) => FORMAT_LABELS[option]}
        chosen={format ? [format] : []}
        onChange={([chosen]) => set({ format: chosen })}
      />
      <Chip
        label="Accepting new clients"
        selected={Boolean(accepting)}
        onPress={() => set({ accepting: accepting ? undefined : true })}
      />
      {town && <Chip label={`In ${town}`} selected onPress={() => set({ town: undefined })} />}
      <Touchable className="min-h-11 justify-center rounded-sm" onPress={() => setAsking(true)}>
        <Text variant="captionStrong" tone="sage">
          Not sure?
        </Text>
      </Touchable>
      {asking && <NotSureSheet onAnswer={set} onClose={() => setAsking(false)} />}
    </View>
  );
}
