import { useProfile } from '@/hooks/useAccount';
import { ProfileEditorScreen } from '@/screens/therapist/ProfileEditorScreen';

import { tabOptions, Tabs, useTabBarOptions } from './tabs';

export function TherapistTabs() {
  const verified = useProfile().therapist?.verification === 'verified';
  return (
    <Tabs.Navigator
      screenOptions={useTabBarOptions()}
      initialRouteName={verified ? undefined : 'Profile'}
    >
      <Tabs.Screen
        name="Profile"
        component={ProfileEditorScreen}
        options={tabOptions('Profile', 'person')}
      />
    </Tabs.Navigator>
  );
}
