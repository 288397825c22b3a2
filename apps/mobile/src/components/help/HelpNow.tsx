import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CRISIS_NOTICE } from '@/constants/wording';

import { HelpSheet } from './HelpSheet';

function WithHelpSheet({ children }: { children(open: () => void): ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {children(() => setOpen(true))}
      {isOpen && <HelpSheet onClose={() => setOpen(false)} />}
    </>
  );
}

export function HelpNowButton() {
  return (
    <WithHelpSheet>
      {(open) => <Button label="Help now" icon="heart" variant="plain" compact onPress={open} />}
    </WithHelpSheet>
  );
}

export function SafetyBanner() {
  return (
    <WithHelpSheet>
      {(open) => (
        <Touchable
          className="min-h-11 flex-row flex-wrap content-center items-center gap-x-3 rounded-md bg-caution-wash py-2 pl-3 pr-1.5 web:-outline-offset-2"
          onPress={open}
        >
          <Text variant="small" tone="caution" className="shrink grow basis-[11rem]">
            {CRISIS_NOTICE}
          </Text>
          <View className="flex-row items-center">
            <Text variant="smallStrong" tone="caution">
              Help now
            </Text>
            <Icon name="chevron-forward" size={16} color="caution" />
          </View>
        </Touchable>
      )}
    </WithHelpSheet>
  );
}
