import { sql } from 'drizzle-orm';

import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';

export function statusRoutes(api: Api, { db, settings }: Services): void {
  api.handle('health', async () => {
    await db.owner.execute(sql`select`);
    return { status: 'ok' as const };
  });

  api.handle('about', async () => ({ contact_email: settings.contactEmail ?? null }));
}
