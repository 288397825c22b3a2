import { useAlertTaps, useUnreadBadge } from '@/hooks/useChatTabs';
import { useReminderTaps } from '@/hooks/useReminderTaps';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { FindScreen } from '@/screens/directory/FindScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import { MoodScreen } from '@/screens/mood/MoodScreen';
import { WellbeingScreen } from '@/screens/wellbeing/WellbeingScreen';

import { tabOptions, Tabs, useTabNavigator } from './tabs';

export function ClientTabs() {
  useReminderTaps();
  const unread = useUnreadBadge();
  useAlertTaps();
  return (
    <Tabs.Navigator {...useTabNavigator(['Find', 'Chat', 'Wellbeing', 'Mood', 'Journal'])}>
      <Tabs.Screen name="Find" component={FindScreen} options={tabOptions('Find', 'search')} />
      <Tabs.Screen
        name="Chat"
        component={ChatScreen}
        options={tabOptions('Chat', 'chatbubble', unread)}
      />
      <Tabs.Screen
        name="Wellbeing"
        component={WellbeingScreen}
        options={tabOptions('Wellbeing', 'leaf')}
      />
      <Tabs.Screen name="Mood" component={MoodScreen} options={tabOptions('Mood', 'happy')} />
      <Tabs.Screen
        name="Journal"
        component={JournalScreen}
        options={tabOptions('Journal', 'book')}
      />
    </Tabs.Navigator>
  );
}
