import { removeJournalEntry, writeJournalEntry } from '@therapist-finder/contract';

import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { createJournal } from './queries';

export function journalRoutes(api: Api, { db, cipher }: Services): void {
  api.handle('listJournalChanges', ({ caller, query }) =>
    db.asUser(caller.id, (tx) => createJournal(tx, cipher, caller.id).changes(query.cursor)),
  );

  api.handle('putJournalEntry', ({ caller, body }) =>
    db.asUser(caller.id, (tx) =>
      createJournal(tx, cipher, caller.id).edit((store) => writeJournalEntry(store, body)),
    ),
  );

  api.handle('deleteJournalEntry', async ({ caller, params: { id }, query }) => {
    await db.asUser(caller.id, (tx) =>
      createJournal(tx, cipher, caller.id).edit((store) =>
        removeJournalEntry(store, { id, ...query }),
      ),
    );
  });
}
