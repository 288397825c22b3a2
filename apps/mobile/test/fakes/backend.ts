// Takes the place of `@/lib/backend` in screen tests.
import { createFakeServer } from './fake-server';

let server = createFakeServer();

/** Gives the app an empty server, and returns it for seeding and for its switches. */
export function resetBackend() {
  server = createFakeServer();
  return server;
}

export const connectApi = (credentials?) => server.connectApi(credentials);
export const connectChat = (credentials) => server.connectChat(credentials);
