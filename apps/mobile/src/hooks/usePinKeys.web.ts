import { useEffect, useEffectEvent, type RefObject } from 'react';

/** Passes on digits and Backspace from a keyboard, wherever the focus is, unless a sheet covers the pad. */
export function usePinKeys(pad: RefObject<unknown>, onKey: (key: string) => void): void {
  const onKeyDown = useEffectEvent(({ key, ctrlKey, metaKey, repeat }: KeyboardEvent) => {
    const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const isForPad = /^(\d|Backspace)$/.test(key) && !ctrlKey && !metaKey && !repeat;
    if (isForPad && front.contains(pad.current as Node)) onKey(key);
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}
