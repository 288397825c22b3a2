import { clsx } from 'clsx';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePinKeys } from '@/hooks/usePinKeys';
import { PIN_DIGITS } from '@/lib/lock/pin';

export const PAD_KEY = 'h-16 w-16 items-center justify-center rounded-full';

interface Props {
  message: string;
  isError?: boolean;
  disabled?: boolean;
  /** Takes the free place beside the zero. */
  extraKey?: ReactNode;
  /** Called at the last digit, when the pad also empties. */
  onEntered(pin: string): void;
}

/** Not a text field: a browser would offer to remember the PIN, and a keyboard would cover Help now. */
export function PinPad({ message, isError, disabled, extraKey, onEntered }: Props) {
  const pad = useRef(null);
  // State would lag behind quick typing.
  const typed = useRef('');
  const [count, setCount] = useState(0);

  function press(key: string) {
    if (disabled) return;
    const pin = key === 'Backspace' ? typed.current.slice(0, -1) : typed.current + key;
    typed.current = pin.length < PIN_DIGITS ? pin : '';
    setCount(typed.current.length);
    if (pin.length === PIN_DIGITS) onEntered(pin);
  }
  usePinKeys(pad, press);

  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      repeatable
      disabled={disabled}
      className={clsx(PAD_KEY, 'bg-raised')}
      onPress={() => press(digit)}
    >
      <Text variant="title" tone={disabled ? 'quiet' : 'main'}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <View ref={pad} className="items-center gap-3">
      {/* Two lines high, so that a message doesn't move the keys. */}
      <View className="min-h-12 justify-center">
        <Text aria-live="polite" tone={isError ? 'error' : 'second'} className="text-center">
          {message}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${count} of ${PIN_DIGITS} digits entered`}
        className="flex-row gap-4 pb-3"
      >
        {Array.from({ length: PIN_DIGITS }, (_, place) => (
          <View
            key={place}
            className={clsx(
              'h-4 w-4 rounded-full border-2',
              place < count ? 'border-action bg-action' : 'border-quiet',
            )}
          />
        ))}
      </View>
      {['123', '456', '789'].map((row) => (
        <View key={row} className="flex-row gap-6">
          {[...row].map(digitKey)}
        </View>
      ))}
      <View className="flex-row gap-6">
        {extraKey || <View className={PAD_KEY} />}
        {digitKey('0')}
        <Touchable
          repeatable
          aria-label="Delete digit"
          className={PAD_KEY}
          onPress={() => press('Backspace')}
        >
          <Icon name="backspace-outline" size={26} color="quiet" />
        </Touchable>
      </View>
    </View>
  );
}
