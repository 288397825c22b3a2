import type { NavigatorScreenParams } from '@react-navigation/native';

import type { CollectionName } from './collections';

/** Both roles' tabs. Each role is shown its own. */
export type TabParams = {
  Find: undefined;
  Chat: undefined;
  Wellbeing: undefined;
  Mood: undefined;
  Journal: undefined;
  Requests: undefined;
  /** The thread that is open beside the list, in a wide window. */
  Clients: { connectionId: string } | undefined;
  Profile: undefined;
};

export type StackParams = {
  Welcome: undefined;
  Code: undefined;
  NewAccount: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Settings: undefined;
  Privacy: undefined;
  Devices: undefined;
  TherapistProfile: { therapistId: string };
  Shortlist: undefined;
  Conversation: { connectionId: string };
  SearchConversation: { connectionId: string };
  ChooseItem: { connectionId: string };
  SendItem: { connectionId: string; itemId: string };
  SharedItem: { itemId: string };
  PastConversations: undefined;
  ClosedRequests: undefined;
  Blocked: undefined;
  Report: { connectionId: string };
  Collection: { collection: CollectionName };
  Player: undefined;
  Downloads: undefined;
  Breathing: { itemId: string };
  Exercise: { itemId: string };
  JournalEntry: { entryId: string };
};

/** In place of an id, opens the journal's editor on a blank page. */
export const NEW_ENTRY = 'new';

/** The props of a stack screen that takes parameters. */
export interface ScreenProps<Name extends keyof StackParams> {
  route: { params: StackParams[Name] };
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation()
    interface RootParamList extends StackParams {}
  }
}
