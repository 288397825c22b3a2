import { accountRoutes } from './areas/account/routes';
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
import { systemRoutes } from './platform/system/routes';
import { browserApp } from './areas/web/browser-app';
import { securityHeaders } from './areas/web/security-headers';

/** Each area adds its routes, in this order, before the server starts to listen. */
export const AREAS: ((api: Api, services: Services) => void | Promise<void>)[] = [
  securityHeaders,
  browserApp,
  openApiRoutes,
  systemRoutes,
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
];
