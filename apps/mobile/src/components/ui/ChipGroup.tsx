import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';

interface Props<Option> {
  label: string;
  options: readonly Option[];
  chosen: readonly Option[];
  onChange(chosen: Option[]): void;
  labelOf?(option: Option): string;
  /** At most one. Pressing the chosen one again clears it. */
  single?: boolean;
  /** Follows the last chip. */
  children?: ReactNode;
}

export function ChipGroup<Option extends string>({
  label,
  options,
  chosen,
  onChange,
  labelOf = String,
  single,
  children,
}: Props<Option>) {
  function toggle(option: Option) {
    if (chosen.includes(option)) onChange(chosen.filter((other) => other !== option));
    else onChange(single ? [option] : [...chosen, option]);
  }

  return (
    <View
      role={single ? 'radiogroup' : 'group'}
      aria-label={label}
      className="flex-row flex-wrap gap-x-2"
    >
      {/* A chosen value that is not among the options can still be removed. */}
      {[...new Set([...options, ...chosen])].map((option) => (
        <Chip
          key={option}
          role={single ? 'radio' : 'checkbox'}
          label={labelOf(option) ?? option}
          selected={chosen.includes(option)}
          onPress={() => toggle(option)}
        />
      ))}
      {children}
    </View>
  );
}
