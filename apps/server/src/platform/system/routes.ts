import { sql } from 'drizzle-orm';

import type { Api } from '../http/api';
import type { Services } from '../services';

export function systemRoutes(api: Api, { db, settings }: Services): void {
  api.handle('health', async () => {
    await db.owner.execute(sql`select`);
    return { status: 'ok' as const };
  });

  api.handle('about', async () => ({ contact_email: settings.contactEmail ?? null }));
}
