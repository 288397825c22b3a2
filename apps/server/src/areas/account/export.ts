import type { DataExport } from '@therapist-finder/contract';
import { and, eq, getTableColumns, isNotNull } from 'drizzle-orm';

import type { Queryable, Work } from '../../platform/database/database';
import { streamJson } from '../../platform/json-stream';
import type { Store } from '../../platform/store/store';
import { listSessions } from '../auth/sessions';
import { readHistory } from '../chat/queries';
import { involving, type Member } from '../connections/members';
import { connections } from '../connections/schema';
import { viewConnections } from '../connections/views';
import { exportShortlist } from '../directory/shortlist';
import { createJournal } from '../journal/queries';
import { createMoodLog } from '../mood/queries';
import { moodEntries } from '../mood/schema';
import { readProfile } from '../profiles/queries';
import { photos, reviews } from '../profiles/schema';
import { readBlocks } from '../safety/queries';
import { reasonContext, reports } from '../safety/schema';

/** A few megabytes at most. Each page is its own transaction, so other requests get a turn. */
const PAGE_ROWS = { messages: 250, moods: 250, journal: 25 };

type Page<Item> = { items: Item[]; next: string | null };

function* inPages<Item>(items: Item[], size: number) {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

/** Everything that is kept about a person, as pieces of JSON. Only the lists are read later. */
export async function exportAccount({ db, cipher }: Store, person: Member) {
  const read = <Result>(work: Work<Result>) => db.asUser(person.id, work);

  async function* everyPage<Item>(
    readPage: (tx: Queryable, cursor?: string) => Promise<Page<Item>>,
  ) {
    let cursor: string | undefined;
    do {
      const page = await read((tx) => readPage(tx, cursor));
      yield page.items;
      cursor = page.next ?? undefined;
    } while (cursor);
  }

  async function* messagePages() {
    const threads = await read((tx) =>
      tx
        .select({ id: connections.id })
        .from(connections)
        .where(involving(person.id))
        .orderBy(connections.id),
    );
    for (const { id } of threads) {
      const fromStart = { connection_id: id, after: 0, limit: PAGE_ROWS.messages };
      yield* everyPage((tx, cursor) => readHistory(tx, cipher, { ...fromStart, cursor }));
    }
  }

  async function* moodPages() {
    const days = await read((tx) =>
      tx
        .select({ day: moodEntries.day })
        .from(moodEntries)
        .where(and(eq(moodEntries.user_id, person.id), isNotNull(moodEntries.rating)))
        .orderBy(moodEntries.day),
    );
    for (const page of inPages(days, PAGE_ROWS.moods)) {
      const [from, to] = [page[0]!.day, page.at(-1)!.day];
      yield await read((tx) => createMoodLog(tx, cipher, person.id).between(from, to));
    }
  }

  async function* journalPages() {
    const ids = await read((tx) => createJournal(tx, cipher, person.id).allIds());
    for (const page of inPages(ids, PAGE_ROWS.journal)) {
      yield await read((tx) => createJournal(tx, cipher, person.id).withIds(page));
    }
  }

  const [photo] = await db.owner.select().from(photos).where(eq(photos.user_id, person.id));
  const { user_id, ...reviewColumns } = getTableColumns(reviews);
  const [review] = await db.owner.select(reviewColumns).from(reviews).where(eq(user_id, person.id));
  const made = await db.owner
    .select()
    .from(reports)
    .where(eq(reports.reporter_id, person.id))
    .orderBy(reports.created_at);
  return streamJson<DataExport>({
    format: 1,
    exported_at: new Date().toISOString(),
    profile: await readProfile(db.owner, person.id),
    photo: photo ? `data:image/jpeg;base64,${photo.jpeg.toString('base64')}` : null,
    reports: made.map(({ id, reason, created_at }) => ({
      reason: cipher.decrypt(reason, reasonContext(id)),
      created_at,
    })),
    devices: await listSessions(db.owner, person),
    blocks: await read((tx) => readBlocks(tx, person.id)),
    shortlist: await read((tx) => exportShortlist(tx, person.id)),
    review: review ?? null,
    connections: everyPage((tx, cursor) => viewConnections(tx, cipher, person, cursor)),
    messages: messagePages(),
    mood: moodPages(),
    journal: journalPages(),
  });
}
