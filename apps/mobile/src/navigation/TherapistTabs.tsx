import { useProfile } from '@/hooks/useAccount';
import { useAlertTaps, useRequestsBadge, useUnreadBadge } from '@/hooks/useChatTabs';
import { ClientsScreen } from '@/screens/chat/ClientsScreen';
import { RequestsScreen } from '@/screens/chat/RequestsScreen';
import { ProfileEditorScreen } from '@/screens/therapist/ProfileEditorScreen';

import { tabProps, Tabs, useTabNavigator } from './tabs';

export function TherapistTabs() {
  const verified = useProfile().therapist?.verification === 'verified';
  const requests = useRequestsBadge();
  const unread = useUnreadBadge();
  useAlertTaps();
  return (
    <Tabs.Navigator
      {...useTabNavigator(['Requests', 'Clients', 'Profile'])}
      {...(!verified && { initialRouteName: 'Profile' })}
    >
      <Tabs.Screen {...tabProps('Requests', 'mail', requests)} component={RequestsScreen} />
      <Tabs.Screen {...tabProps('Clients', 'people', unread)} component={ClientsScreen} />
      <Tabs.Screen {...tabProps('Profile', 'person')} component={ProfileEditorScreen} />
    </Tabs.Navigator>
  );
}
