import { sql } from 'drizzle-orm';

import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';
import { registerStorageAlerts } from './storage-alerts';

export function statusRoutes(api: Api, services: Services): void {
  const { db, settings, writeGuard } = services;
  registerStorageAlerts(services);

  api.handle('health', async () => {
    writeGuard.requireWritable();
    await db.owner.execute(sql`select`);
    return { status: 'ok' as const };
  });

  api.handle('about', async () => ({
    contact_email: settings.contactEmail ?? null,
    clinic_name: settings.clinicName ?? null,
    crisis_phone: settings.crisisPhone ?? null,
  }));
}
