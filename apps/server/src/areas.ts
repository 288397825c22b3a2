import { accountRoutes } from './areas/account/routes';
import { alertJobs } from './areas/alerts/jobs';
import { authRoutes } from './areas/auth/routes';
import { contentRoutes } from './areas/content/routes';
import { chatRoutes } from './areas/chat/routes';
import { connectionRoutes } from './areas/connections/routes';
import { directoryRoutes } from './areas/directory/routes';
import type { Api } from './platform/http/api';
import { journalRoutes } from './areas/journal/routes';
import { moodRoutes } from './areas/mood/routes';
import { openApiRoutes } from './areas/openapi/routes';
import { privacyRoutes } from './areas/privacy/routes';
import { profileRoutes } from './areas/profiles/routes';
import { safetyRoutes } from './areas/safety/routes';
import type { Services } from './platform/services';
import { statusRoutes } from './areas/status/routes';
import { browserApp } from './areas/web/browser-app';
import { securityHeaders } from './areas/web/security-headers';

/** Each area registers its routes, events and jobs, in this order, before the server listens. */
export const AREAS: ((api: Api, services: Services) => void | Promise<void>)[] = [
  securityHeaders,
  browserApp,
  openApiRoutes,
  statusRoutes,
  authRoutes,
  profileRoutes,
  contentRoutes,
  directoryRoutes,
  connectionRoutes,
  chatRoutes,
  safetyRoutes,
  moodRoutes,
  journalRoutes,
  accountRoutes,
  privacyRoutes,
  alertJobs,
];
