import { authRoutes } from './auth/routes';
import type { Api } from './http/api';
import { profileRoutes } from './profiles/routes';
import type { Services } from './services';
import { systemRoutes } from './system/routes';

/** Each area adds its routes, in this order, before the server starts to listen. */
export const AREAS: ((api: Api, services: Services) => void | Promise<void>)[] = [
  systemRoutes,
  authRoutes,
  profileRoutes,
];
