import { accounts } from './accounts';
import { connections } from './connections';
import { directory } from './directory';
import { messages } from './messages';
import { profiles } from './profiles';

/**
 * An area takes the shared state, adds its tables to it, and returns `routes` (a handler for each
 * route name, given `{caller, token, params, query, body}`), and `events` and `seed` if it has any.
 */
export const areas = [accounts, profiles, directory, connections, messages];
