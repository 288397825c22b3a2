import CommunitySlider from '@react-native-community/slider';
import { useRef } from 'react';
import { Platform } from 'react-native';

import { usePalette } from '@/hooks/usePalette';

interface Props {
  label: string;
  value: number;
  /** The value in words, for a screen reader. */
  valueText: string;
  max: number;
  /** How far an arrow key moves it. */
  keyStep: number;
  /** While it is dragged. */
  onDrag(value: number): void;
  onCommit(value: number): void;
}

export function Slider({ label, value, valueText, max, keyStep, onDrag, onCommit }: Props) {
  const palette = usePalette();
  const isHeld = useRef(false);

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
    onCommit(Math.max(0, Math.min(max, target)));
  }

  // The library's browser slider has a role, but no value and no keyboard.
  const access = Platform.select<object>({
    web: {
      tabIndex: 0,
      onKeyDown,
      'aria-valuemin': 0,
      'aria-valuemax': max,
      'aria-valuenow': value,
      'aria-valuetext': valueText,
    },
    default: { accessibilityValue: { text: valueText } },
  });

  return (
    <CommunitySlider
      {...access}
      accessibilityLabel={label}
      style={{ height: 44 }}
      value={value}
      maximumValue={max}
      tapToSeek
      minimumTrackTintColor={palette.sage}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.sage}
      onSlidingStart={() => (isHeld.current = true)}
      // TalkBack and a hardware keyboard change the value with no start or end of a slide.
      onValueChange={(to) => (isHeld.current ? onDrag(to) : onCommit(to))}
      onSlidingComplete={(to) => {
        isHeld.current = false;
        onCommit(to);
      }}
    />
  );
}
