import { useAccount } from '@/hooks/useAccount';
import { ChooseItemScreen } from '@/screens/chat/ChooseItemScreen';
import { ClosedRequestsScreen } from '@/screens/chat/ClosedRequestsScreen';
import { ConversationScreen } from '@/screens/chat/ConversationScreen';
import { PastConversationsScreen } from '@/screens/chat/PastConversationsScreen';
import { ReportScreen } from '@/screens/chat/ReportScreen';
import { SearchConversationScreen } from '@/screens/chat/SearchConversationScreen';
import { SendItemScreen } from '@/screens/chat/SendItemScreen';
import { SharedItemScreen } from '@/screens/chat/SharedItemScreen';
import { ShortlistScreen } from '@/screens/directory/ShortlistScreen';
import { TherapistProfileScreen } from '@/screens/directory/TherapistProfileScreen';
import { EntryScreen } from '@/screens/journal/EntryScreen';
import { DevicesScreen } from '@/screens/settings/DevicesScreen';
import { BlockedScreen } from '@/screens/settings/BlockedScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { BreathingScreen } from '@/screens/wellbeing/BreathingScreen';
import { CollectionScreen } from '@/screens/wellbeing/CollectionScreen';
import { DownloadsScreen } from '@/screens/wellbeing/DownloadsScreen';
import { ExerciseScreen } from '@/screens/wellbeing/ExerciseScreen';
import { PlayerScreen } from '@/screens/wellbeing/PlayerScreen';

import { ClientTabs } from './ClientTabs';
import { Container, Stack } from './Container';
import { SIGNED_IN_LINKS } from './links';
import { LockGate } from './LockGate';
import { TherapistTabs } from './TherapistTabs';

export function SignedInStack() {
  const isClient = useAccount().role === 'client';
  return (
    <LockGate>
      <Container links={SIGNED_IN_LINKS}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={isClient ? ClientTabs : TherapistTabs} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Devices" component={DevicesScreen} />
          <Stack.Screen name="Conversation" component={ConversationScreen} />
          <Stack.Screen name="SearchConversation" component={SearchConversationScreen} />
          <Stack.Screen name="ChooseItem" component={ChooseItemScreen} />
          <Stack.Screen name="SendItem" component={SendItemScreen} />
          <Stack.Screen name="SharedItem" component={SharedItemScreen} />
          <Stack.Screen name="PastConversations" component={PastConversationsScreen} />
          <Stack.Screen name="ClosedRequests" component={ClosedRequestsScreen} />
          <Stack.Screen name="Blocked" component={BlockedScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen
            name="Player"
            component={PlayerScreen}
            // From iOS 26 a drag to the right anywhere means Back, and scrubbing is one.
            options={{ animation: 'slide_from_bottom', fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="Downloads" component={DownloadsScreen} />
          <Stack.Screen name="Breathing" component={BreathingScreen} />
          <Stack.Screen name="Exercise" component={ExerciseScreen} />
          {isClient && (
            <Stack.Group>
              <Stack.Screen name="TherapistProfile" component={TherapistProfileScreen} />
              <Stack.Screen name="Shortlist" component={ShortlistScreen} />
              <Stack.Screen name="Collection" component={CollectionScreen} />
              <Stack.Screen name="JournalEntry" component={EntryScreen} />
            </Stack.Group>
          )}
        </Stack.Navigator>
      </Container>
    </LockGate>
  );
}
