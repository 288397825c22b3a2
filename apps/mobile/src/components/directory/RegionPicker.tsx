import { countryOf, regionName } from '@therapist-finder/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCountry } from '@/hooks/useRegion';
import { searchRegions } from '@/lib/directory/regions';

const FIRST_ROWS = 6;
const MORE_ROWS = 50;

interface OptionProps {
  code: string;
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress(): void;
}

function RegionOption({ code, role, checked, onPress }: OptionProps) {
  const country = countryOf(code);
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      aria-label={regionName(code)}
      className="min-h-12 flex-row items-center gap-2 border-b border-divider py-2 web:-outline-offset-2"
      onPress={onPress}
    >
      <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant={checked ? 'strong' : 'body'} tone={checked ? 'sage' : 'main'}>
          {regionName(code)}
        </Text>
        {country !== code && (
          <Text variant="caption" tone="quiet">
            {regionName(country)}
          </Text>
        )}
      </View>
      {checked && <Icon name="checkmark" color="sage" />}
    </Touchable>
  );
}

interface Props {
  chosen: readonly string[];
  /** Called with the pressed region, whether or not it was chosen already. */
  onPick(code: string): void;
  multiple?: boolean;
  countriesOnly?: boolean;
}

/** A searchable list of countries and states, as the content of a sheet. */
export function RegionPicker({ chosen, onPick, multiple, countriesOnly }: Props) {
  const [search, setSearch] = useState('');
  const [rows, setRows] = useState(Math.max(FIRST_ROWS, chosen.length));
  // Fixed on opening, so that a row doesn't move when it is pressed.
  const [leading] = useState(chosen);
  const matches = searchRegions(search, useCountry());
  const codes = [...new Set(search.trim() ? matches : [...leading, ...matches])].filter(
    (code) => !countriesOnly || code === countryOf(code),
  );
  const subject = countriesOnly ? 'countries' : 'countries and states';

  return (
    <>
      <SearchField label={`Search ${subject}`} value={search} onChange={setSearch} />
      {/* The height keeps the search field still as the matches dwindle. */}
      <View className="min-h-[340px] gap-2">
        <View role={multiple ? 'group' : 'radiogroup'} aria-label={`Matching ${subject}`}>
          {codes.slice(0, rows).map((code) => (
            <RegionOption
              key={code}
              code={code}
              role={multiple ? 'checkbox' : 'radio'}
              checked={chosen.includes(code)}
              onPress={() => onPick(code)}
            />
          ))}
        </View>
        {codes.length === 0 && (
          <Text role="status" tone="second">
            Nothing by that name. Try the country’s name in English.
          </Text>
        )}
        {codes.length > rows && (
          <Button
            label="Show more"
            variant="plain"
            compact
            onPress={() => setRows(rows + MORE_ROWS)}
          />
        )}
      </View>
    </>
  );
}
