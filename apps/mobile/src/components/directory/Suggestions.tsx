import { Row, RowGroup } from '@/components/ui/Rows';
import { useTowns } from '@/hooks/useDirectory';
import { useCountry } from '@/hooks/useRegion';
import { suggestFilters, type Suggestion } from '@/lib/directory/suggestions';

/** Offers the filters that a search seems to mean. Shows nothing for a plain name. */
export function Suggestions({ search, onPick }: { search: string; onPick(one: Suggestion): void }) {
  const towns = useTowns(search).map((town) => ({
    label: `In person in ${town}`,
    filter: { town },
    rest: '',
  }));
  const suggestions = [...suggestFilters(search, useCountry()), ...towns];
  if (suggestions.length === 0) return null;
  return (
    <RowGroup>
      {suggestions.map((one) => (
        <Row key={one.label} icon="funnel-outline" label={one.label} onPress={() => onPick(one)} />
      ))}
    </RowGroup>
  );
}
