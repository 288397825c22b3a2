import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { contentRoutes } from './content/routes';
import { chatRoutes } from './chat/routes';
import { connectionRoutes } from './connections/routes';
import { directoryRoutes } from './directory/routes';
import type { Api } from './http/api';
import { journalRoutes } from './journal/routes';
import { moodRoutes } from './mood/routes';
import { openApiRoutes } from './openapi/routes';
import { privacyRoutes } from './privacy/routes';
import { profileRoutes } from './profiles/routes';
import { safetyRoutes } from './safety/routes';
import type { Services } from './services';
import { systemRoutes } from './system/routes';
import { browserApp } from './web/browser-app';
import { securityHeaders } from './web/security-headers';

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
