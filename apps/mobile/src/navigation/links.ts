import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from '@/constants/routes';
import { SHELF_TITLES } from '@/constants/shelves';

const prefixes = ['therapist-finder://'];

// Everything sits under /app/, clear of the API's paths. An address holds ids, never text.
export const SIGNED_IN_LINKS: LinkingOptions<StackParams> = {
  prefixes,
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
      Shelf: `app/wellbeing/:shelf(${Object.keys(SHELF_TITLES).join('|')})`,
      Player: 'app/player',
      Downloads: 'app/downloads',
      Breathing: 'app/breathing/:itemId',
      Exercise: 'app/exercises/:itemId',
      JournalEntry: 'app/journal/:entryId',
      TherapistProfile: 'app/therapists/:therapistId',
      Conversation: 'app/conversations/:connectionId',
      PastConversations: 'app/conversations',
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
