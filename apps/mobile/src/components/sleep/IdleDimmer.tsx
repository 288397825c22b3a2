import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useDebouncedCallback } from 'use-debounce';

import { isSecondTap } from '@/lib/double-tap';

const IDLE_MS = 10_000;

/**
 * A phone's screen reader presses a control by touching it, which the shade would take. A browser's
 * needs no check, which is as well: react-native-web always answers that one is on.
 */
async function mayDim(): Promise<boolean> {
  return Platform.OS === 'web' || !(await AccessibilityInfo.isScreenReaderEnabled());
}

/** Dims what is inside once it has been left alone. The tap that wakes it does nothing else. */
export function IdleDimmer({ children }: { children: ReactNode }) {
  const [isDim, setDim] = useState(false);
  const dimLater = useDebouncedCallback(async () => setDim(await mayDim()), IDLE_MS);
  useEffect(() => {
    void dimLater();
    return dimLater.cancel;
  }, [dimLater]);

  function wake() {
    setDim(false);
    void dimLater();
    // As a responder's answer, this leaves the touch to the control under it.
    return false;
  }

  return (
    <View className="flex-1">
      <View
        className="flex-1"
        onStartShouldSetResponderCapture={wake}
        onMoveShouldSetResponderCapture={wake}
        {...Platform.select({ web: { onKeyUp: wake, onFocus: wake, onWheel: wake } })}
      >
        {children}
      </View>
      {isDim && (
        <Animated.View entering={FadeIn.duration(1500)} style={StyleSheet.absoluteFill}>
          <Pressable
            testID="dimmed"
            aria-hidden
            tabIndex={-1}
            className="flex-1 bg-scrim"
            onPress={(event) => {
              // Recorded, so that the rest of a double tap presses nothing.
              isSecondTap(event);
              wake();
            }}
            {...Platform.select({ web: { onWheel: wake } })}
          />
        </Animated.View>
      )}
    </View>
  );
}
