import CommunitySlider from '@react-native-community/slider';
import { useRef, type ReactNode } from 'react';
import { Platform, View, type AccessibilityActionEvent } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

interface Props {
  label: string;
  value: number;
  /** The value in words, for a screen reader. */
  valueText: string;
  max: number;
  /** How far an arrow key, or a screen reader's swipe, moves it. */
  keyStep: number;
  /** While it is dragged. */
  onDrag(value: number): void;
  onCommit(value: number): void;
  /** Drawn under the track, inside the focus ring. A screen reader gets `valueText` instead. */
  children?: ReactNode;
}

export function Slider({
  label,
  value,
  valueText,
  max,
  keyStep,
  onDrag,
  onCommit,
  children,
}: Props) {
  const palette = usePalette();
  const isHeld = useRef(false);

  const moveTo = (target: number) => onCommit(Math.max(0, Math.min(max, target)));

  function onKeyDown(event: { key: string; preventDefault(): void }) {
    const target = {
      ArrowRight: value + keyStep,
      ArrowUp: value + keyStep,
      ArrowLeft: value - keyStep,
      ArrowDown: value - keyStep,
      PageUp: value + 4 * keyStep,
      PageDown: value - 4 * keyStep,
      Home: 0,
      End: max,
    }[event.key];
    if (target === undefined) return;
    event.preventDefault();
    moveTo(target);
  }

  function onAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'increment') moveTo(value + keyStep);
    if (actionName === 'decrement') moveTo(value - keyStep);
  }

  // The view around the library's slider is the control. In a browser theirs has no value and no
  // keyboard, and on iOS its label and value go to another view than the one that can be adjusted.
  const access = Platform.select<object>({
    web: {
      tabIndex: 0,
      onKeyDown,
      'aria-valuemin': 0,
      'aria-valuemax': max,
      'aria-valuenow': value,
      'aria-valuetext': valueText,
    },
    default: {
      accessible: true,
      accessibilityValue: { text: valueText },
      accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
      onAccessibilityAction,
    },
  });

  return (
    <View
      accessibilityRole="adjustable"
      aria-label={label}
      className="rounded-sm"
      style={{ outlineOffset: 4 }}
      {...access}
    >
      <View aria-hidden>
        <CommunitySlider
          style={{ height: 44 }}
          value={value}
          maximumValue={max}
          tapToSeek
          minimumTrackTintColor={palette.sage}
          maximumTrackTintColor={palette.outline}
          thumbTintColor={palette.sage}
          onSlidingStart={() => (isHeld.current = true)}
          // A phone's hardware keyboard changes the value with no start or end of a slide.
          onValueChange={(to) => (isHeld.current ? onDrag(to) : onCommit(to))}
          onSlidingComplete={(to) => {
            isHeld.current = false;
            onCommit(to);
          }}
        />
        {children}
      </View>
    </View>
  );
}
