import type { Caller } from '../../platform/caller';
import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { createMoodLog } from './queries';

export function moodRoutes(api: Api, { db, cipher }: Services): void {
  const withMoods = <Result>(
    { id }: Caller,
    work: (moods: ReturnType<typeof createMoodLog>) => Promise<Result>,
  ) => db.asUser(id, (tx) => work(createMoodLog(tx, cipher, id)));

  api.handle('listMoods', async ({ caller, query }) => ({
    items: await withMoods(caller, (moods) => moods.between(query.from, query.to)),
    next: null,
  }));

  api.handle('listMoodChanges', ({ caller, query }) =>
    withMoods(caller, (moods) => moods.changes(query.cursor)),
  );

  api.handle('putMood', ({ caller, params, body }) =>
    withMoods(caller, (moods) => moods.set(params.day, body, body)),
  );

  api.handle('deleteMood', async ({ caller, params, query }) => {
    await withMoods(caller, (moods) => moods.set(params.day, null, query));
  });
}
