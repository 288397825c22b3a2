import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import { COLLECTION_TITLES } from '@/constants/collections';
import type { StackParams, TabParams } from '@/constants/routes';

import { firstLink, subscribeToLinks } from './held-link';

const prefixes = ['therapist-finder://'];

/** Where Back leads from a screen that was opened by its address, if not to the first tab. */
const HOME_TABS: Partial<Record<string, keyof TabParams>> = {
  Collection: 'Wellbeing',
  Player: 'Wellbeing',
  Breathing: 'Wellbeing',
  Exercise: 'Wellbeing',
  JournalEntry: 'Journal',
};

const stateOverHomeTab: typeof getStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const screen = state?.routes.at(-1);
  const tab = screen && HOME_TABS[screen.name];
  if (!tab) return state;
  return { index: 1, routes: [{ name: 'Tabs', state: { routes: [{ name: tab }] } }, screen] };
};

// Everything sits under /app/, clear of the API's paths. An address holds ids, never text.
export const SIGNED_IN_LINKS: LinkingOptions<StackParams> = {
  prefixes,
  getInitialURL: firstLink,
  subscribe: subscribeToLinks,
  getStateFromPath: stateOverHomeTab,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Find: 'app/find',
          Chat: 'app/chat',
          Wellbeing: 'app/wellbeing',
          Mood: 'app/mood',
          Journal: 'app/journal',
          Requests: 'app/requests',
          Clients: 'app/clients',
          Profile: 'app/profile',
        },
      },
      Settings: 'app/settings',
      Privacy: 'app/privacy',
      Devices: 'app/devices',
      Collection: `app/wellbeing/:collection(${Object.keys(COLLECTION_TITLES).join('|')})`,
      Player: 'app/player',
      Downloads: 'app/downloads',
      Breathing: 'app/breathing/:itemId',
      Exercise: 'app/exercises/:itemId',
      JournalEntry: 'app/journal/:entryId',
      TherapistProfile: 'app/therapists/:therapistId',
      Shortlist: 'app/shortlist',
      Conversation: 'app/conversations/:connectionId',
      SearchConversation: 'app/conversations/:connectionId/search',
      ChooseItem: 'app/conversations/:connectionId/share',
      SendItem: 'app/conversations/:connectionId/share/:itemId',
      SharedItem: 'app/try/:itemId',
      PastConversations: 'app/conversations',
      ClosedRequests: 'app/closed-requests',
      Blocked: 'app/blocked',
      Report: 'app/report/:connectionId',
    },
  },
};

export const SIGN_IN_LINKS: LinkingOptions<StackParams> = {
  prefixes,
  config: { screens: { Welcome: '', Code: 'app/code', NewAccount: 'app/join' } },
  // The later steps need the earlier ones, so every address leads to the first.
  getStateFromPath: () => undefined,
};
