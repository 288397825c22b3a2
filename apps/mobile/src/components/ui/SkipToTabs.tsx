import { Platform, View } from 'react-native';

import { Button } from './Button';

const focusTabs = () =>
  document.querySelector<HTMLElement>('[role=tab][aria-selected=true]')?.focus();

/** Shows only to a browser's keyboard, which would otherwise pass a whole list to reach the tabs. */
export function SkipToTabs() {
  if (Platform.OS !== 'web') return null;
  return (
    <View className="pointer-events-none absolute top-3 opacity-0 web:focus-within:opacity-100">
      <Button testID="skip" label="Skip to the tabs" compact onPress={focusTabs} />
    </View>
  );
}
