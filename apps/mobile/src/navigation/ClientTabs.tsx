import { FindScreen } from '@/screens/directory/FindScreen';

import { tabOptions, Tabs, useTabBarOptions } from './tabs';

export function ClientTabs() {
  return (
    <Tabs.Navigator screenOptions={useTabBarOptions()}>
      <Tabs.Screen name="Find" component={FindScreen} options={tabOptions('Find', 'search')} />
    </Tabs.Navigator>
  );
}
