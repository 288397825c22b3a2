import { useAlertTaps, useUnreadBadge } from '@/hooks/useChatTabs';
import { useReminderTaps } from '@/hooks/useReminderTaps';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { FindScreen } from '@/screens/directory/FindScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import { MoodScreen } from '@/screens/mood/MoodScreen';
import { WellbeingScreen } from '@/screens/wellbeing/WellbeingScreen';

import { tabProps, Tabs, useTabNavigator } from './tabs';

export function ClientTabs() {
  useReminderTaps();
  const unread = useUnreadBadge();
  useAlertTaps();
  return (
    <Tabs.Navigator {...useTabNavigator(['Find', 'Chat', 'Wellbeing', 'Mood', 'Journal'])}>
      <Tabs.Screen {...tabProps('Find', 'search')} component={FindScreen} />
      <Tabs.Screen {...tabProps('Chat', 'chatbubble', unread)} component={ChatScreen} />
      <Tabs.Screen {...tabProps('Wellbeing', 'leaf')} component={WellbeingScreen} />
      <Tabs.Screen {...tabProps('Mood', 'happy')} component={MoodScreen} />
      <Tabs.Screen {...tabProps('Journal', 'book')} component={JournalScreen} />
    </Tabs.Navigator>
  );
}
