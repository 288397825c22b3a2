import {
  foldForSearch,
  SPECIALTIES,
  type DirectoryFilters,
  type TherapistDetails,
} from '@therapist-finder/contract';

export type Listing = Pick<
  TherapistDetails,
  'specialties' | 'languages' | 'format' | 'accepting'
> & { id: string; display_name: string };

/** A therapist's place in the results: most specialties in common first, then by name. */
export interface Place {
  overlap: number;
  name: string;
  id: string;
}

interface Entry {
  id: string;
  name: string;
  /** A bit for each specialty, format and answer to "accepting". */
  traits: number;
  languages: string[];
}

const TRAITS = [...SPECIALTIES, 'online', 'in_person', 'accepting', 'full'];
const BIT_OF_TRAIT = new Map(TRAITS.map((trait, index) => [foldForSearch(trait), 1 << index]));
if (TRAITS.length > 32) throw new Error('The directory’s traits no longer fit in one integer.');

function bitsOf(traits: readonly string[]): number {
  return traits.reduce((bits, trait) => bits | (BIT_OF_TRAIT.get(foldForSearch(trait)) ?? 0), 0);
}

function countBits(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

const availability = (accepting: boolean) => (accepting ? 'accepting' : 'full');

function byName(one: Pick<Place, 'name' | 'id'>, other: Pick<Place, 'name' | 'id'>): number {
  if (one.name !== other.name) return one.name < other.name ? -1 : 1;
  return one.id < other.id ? -1 : Number(one.id > other.id);
}

/** Entries in name order, laid out for scanning. */
class Shelf {
  readonly traits: Int32Array;
  /** For each language, a 1 at each entry who speaks it. */
  readonly speakers = new Map<string, Uint8Array>();
  private readonly names: string;
  private readonly nameEnds: Int32Array;

  constructor(readonly entries: Entry[]) {
    this.traits = Int32Array.from(entries.map(({ traits }) => traits));
    this.names = entries.map(({ name }) => name).join('\n');
    entries.forEach(({ languages }, index) => {
      for (const language of languages) {
        if (!this.speakers.has(language))
          this.speakers.set(language, new Uint8Array(entries.length));
        this.speakers.get(language)![index] = 1;
      }
    });
    let end = -1;
    this.nameEnds = Int32Array.from(entries.map(({ name }) => (end += name.length + 1)));
  }

  /** The first entry from `start` on whose name holds `word`, or the number of entries. */
  nextNamed(word: string, start: number): number {
    if (!word) return start;
    const at = this.names.indexOf(word, (this.nameEnds[start - 1] ?? -1) + 1);
    if (at < 0) return this.entries.length;
    let index = start;
    while (this.nameEnds[index]! < at) index++;
    return index;
  }
}

/**
 * The listed therapists, in memory. No database index can order by overlap with a set that each
 * query chooses, but a pass over one integer a therapist takes a fraction of a millisecond.
 */
export class Roster {
  private shelf = new Shelf([]);

  /** Forgets `changedIds`, and takes `listings` for those of them who are still listed. */
  update(changedIds: string[], listings: Listing[]): void {
    const changed = new Set(changedIds);
    const added = listings.map((listing) => ({
      id: listing.id,
      name: foldForSearch(listing.display_name),
      traits: bitsOf([...listing.specialties, ...listing.format, availability(listing.accepting)]),
      languages: listing.languages.map(foldForSearch),
    }));
    const kept = this.shelf.entries.filter(({ id }) => !changed.has(id));
    this.shelf = new Shelf([...kept, ...added].sort(byName));
  }

  /** The first `count` matches that come after `after`, leaving out `hidden`. */
  search(
    { specialty = [], language, format, accepting, q = '' }: DirectoryFilters,
    { count, after, hidden }: { count: number; after?: Place; hidden: Set<string> },
  ): Place[] {
    const { shelf } = this;
    const speakers = language && shelf.speakers.get(foldForSearch(language));
    if (language && !speakers) return [];
    const wanted = bitsOf(specialty);
    const required = bitsOf([format ?? '', accepting === undefined ? '' : availability(accepting)]);
    const words = foldForSearch(q)
      .split(' ')
      .sort((one, other) => other.length - one.length);
    const best = Math.min(specialty.length, after?.overlap ?? Infinity);

    const byOverlap: Place[][] = Array.from({ length: best + 1 }, () => []);
    const { entries, traits } = shelf;
    for (let index = 0; byOverlap[best]!.length < count; index++) {
      index = shelf.nextNamed(words[0]!, index);
      if (index >= entries.length) break;
      if (speakers && !speakers[index]) continue;
      const held = traits[index]!;
      if ((held & required) !== required || (wanted !== 0 && (held & wanted) === 0)) continue;
      const overlap = countBits(held & wanted);
      if (overlap > best || byOverlap[overlap]!.length === count) continue;

      const entry = entries[index]!;
      if (overlap === after?.overlap && byName(entry, after) <= 0) continue;
      if (hidden.has(entry.id) || !words.every((word) => entry.name.includes(word))) continue;
      byOverlap[overlap]!.push({ overlap, name: entry.name, id: entry.id });
    }
    return byOverlap.reverse().flat().slice(0, count);
  }
}
