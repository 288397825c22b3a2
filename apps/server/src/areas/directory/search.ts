import {
  countryOf,
  foldForSearch,
  idSchema,
  isTitle,
  PAGE_LIMITS,
  type DirectoryFilters,
  type DirectoryQuery,
} from '@therapist-finder/contract';
import { and, arrayContains, arrayOverlaps, count, desc, eq, or, sql } from 'drizzle-orm';
import * as z from 'zod';

import type { Queryable } from '../../platform/database/database';
import { createCursorCodec, pageFrom } from '../../platform/http/cursor';
import { profiles, therapistProfiles } from '../profiles/schema';
import { isShownTo, THERAPIST } from './queries';
import { listings } from './schema';

/** A shorter word would match across names by chance, as "ann" does in Ian Nash. */
const SHORTEST_JOINED_NAME = 4;
const TOWNS_OFFERED = 3;

const cursors = createCursorCodec(z.tuple([z.int32(), z.int32(), idSchema]));

/** Each word, in any order: "vankirk" finds Van Kirk, and "Dr Lee" finds Bo Lee. */
function isNamed(typed: string) {
  const words = foldForSearch(typed).split(' ').filter(Boolean);
  return (words.every(isTitle) ? words : words.filter((word) => !isTitle(word))).map((word) =>
    word.length < SHORTEST_JOINED_NAME
      ? sql`strpos(${listings.name}, ${word}) > 0`
      : sql`strpos(replace(${listings.name}, ' ', ''), ${word}) > 0`,
  );
}

const STATES_NO_REGION = sql`${listings.licensed_in} = '{}'`;

const covers = (region: string) => arrayOverlaps(listings.licensed_in, [region, countryOf(region)]);

/** For a whole country, a licence in one of its states may do. */
const mayCover = (region: string) =>
  region === countryOf(region) ? arrayContains(listings.countries, [region]) : covers(region);

function matching(filters: DirectoryFilters) {
  const { specialty = [], language, format, accepting, region, town, q = '' } = filters;
  return and(
    specialty[0] && arrayOverlaps(listings.specialties, specialty.map(foldForSearch)),
    language && arrayContains(listings.languages, [foldForSearch(language)]),
    format && arrayContains(listings.format, [format]),
    accepting === undefined ? undefined : eq(listings.accepting, accepting),
    region ? or(mayCover(region), STATES_NO_REGION) : undefined,
    // "Austin" also finds "Austin, TX".
    town ? sql`starts_with(${listings.town} || ' ', ${`${foldForSearch(town)} `})` : undefined,
    ...isNamed(q),
  );
}

/** Lowest first: by licence, then those taking clients, then by wanted specialties. */
function rankFor({ region, specialty = [] }: DirectoryFilters) {
  const licence =
    region && sql`case when ${covers(region)} then 0 when ${STATES_NO_REGION} then 2 else 1 end`;
  const lacking = specialty.map(
    (name) => sql` + (${foldForSearch(name)} <> all(${listings.specialties}))::int`,
  );
  const group = sql`(${licence || sql`0`}) * 2 + (not ${listings.accepting})::int`;
  return sql<number>`(${group}) * ${specialty.length + 1}${sql.join(lacking)}`;
}

/** Breaks ties in an order that is different for each viewer, and the same at each of their visits. */
function shuffleFor(viewerId: string) {
  return sql<number>`hashint8(uuid_hash_extended(${listings.user_id}, uuid_hash(${viewerId})))`;
}

export async function searchDirectory(tx: Queryable, viewerId: string, query: DirectoryQuery) {
  const after = cursors.read(query.cursor);
  const [rank, shuffle] = [rankFor(query), shuffleFor(viewerId)];
  const page = tx
    .select({ rank: rank.as('rank'), shuffle: shuffle.as('shuffle'), id: listings.user_id })
    .from(listings)
    .where(
      and(
        matching(query),
        isShownTo(tx, viewerId),
        after && sql`(${rank}, ${shuffle}, ${listings.user_id}) > ${after}`,
      ),
    )
    .orderBy(({ rank, shuffle, id }) => [rank, shuffle, id])
    .limit(PAGE_LIMITS.therapists + 1)
    .as('page');
  const rows = await tx
    .select({ therapist: THERAPIST, rank: page.rank, shuffle: page.shuffle })
    .from(page)
    .innerJoin(therapistProfiles, eq(therapistProfiles.user_id, page.id))
    .innerJoin(profiles, eq(profiles.id, page.id))
    .orderBy(page.rank, page.shuffle, page.id);

  const { items, next } = pageFrom(rows, PAGE_LIMITS.therapists, (last) =>
    cursors.write([last.rank, last.shuffle, last.therapist.id]),
  );
  return { items: items.map(({ therapist }) => therapist), next };
}

/** Towns that begin with the text, where the most listed therapists work. */
export async function searchTowns(tx: Queryable, viewerId: string, typed: string) {
  const text = foldForSearch(typed);
  if (!text) return [];
  const rows = await tx
    .select({ spelling: sql<string>`mode() within group (order by ${therapistProfiles.town})` })
    .from(listings)
    .innerJoin(therapistProfiles, eq(therapistProfiles.user_id, listings.user_id))
    .where(and(sql`starts_with(${listings.town}, ${text})`, isShownTo(tx, viewerId)))
    .groupBy(listings.town)
    .orderBy(desc(count()), listings.town)
    .limit(TOWNS_OFFERED);
  return rows.map(({ spelling }) => spelling);
}
