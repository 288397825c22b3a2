import { useProfile } from '@/hooks/useAccount';
import { useAlertTaps, useRequestsBadge, useUnreadBadge } from '@/hooks/useChatTabs';
import { ClientsScreen } from '@/screens/chat/ClientsScreen';
import { RequestsScreen } from '@/screens/chat/RequestsScreen';
import { ProfileEditorScreen } from '@/screens/therapist/ProfileEditorScreen';

import { tabOptions, Tabs, useTabNavigator } from './tabs';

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
      <Tabs.Screen
        name="Requests"
        component={RequestsScreen}
        options={tabOptions('Requests', 'mail', requests)}
      />
      <Tabs.Screen
        name="Clients"
        component={ClientsScreen}
        options={tabOptions('Clients', 'people', unread)}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileEditorScreen}
        options={tabOptions('Profile', 'person')}
      />
    </Tabs.Navigator>
  );
}
