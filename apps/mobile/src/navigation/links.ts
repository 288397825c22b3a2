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
          Requests: 'app/requests',
          Clients: 'app/clients',
          Profile: 'app/profile',
        },
      },
      Settings: 'app/settings',
      Shelf: `app/wellbeing/:shelf(${Object.keys(SHELF_TITLES).join('|')})`,
      Player: 'app/player',
      Downloads: 'app/downloads',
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
