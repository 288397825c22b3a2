import { accounts } from './accounts';
import { connections } from './connections';
import { content } from './content';
import { directory } from './directory';
import { journal } from './journal';
import { messages } from './messages';
import { mood } from './mood';
import { profiles } from './profiles';

/**
 * An area takes the shared state, adds its tables to it, and returns `routes` (a handler for each
 * route name, given `{caller, token, params, query, body}`), and `events` if it has any.
 */
export const areas = [accounts, profiles, directory, connections, messages, content, mood, journal];
