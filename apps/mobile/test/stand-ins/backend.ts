// Takes the place of `@/lib/backend` in screen tests.
import { createStandIns } from './stand-ins';

let standIns = createStandIns();

/** Gives the app an empty server, and returns it for seeding and for its switches. */
export function resetBackend(settings?) {
  standIns = createStandIns(settings);
  return standIns;
}

export const connectApi = (credentials?) => standIns.connectApi(credentials);
export const connectChat = (credentials) => standIns.connectChat(credentials);
