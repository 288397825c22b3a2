import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

const STOPS = '[data-testid=clients] :is([role=searchbox], [data-testid=conversation])';
const STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

/** Arrows move through Clients, Escape returns to it, and Alt with Down calls `openNext`. */
export function useClientKeys(openNext: () => void): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;

    function onKey(event: KeyboardEvent) {
      if (event.isComposing || document.querySelector('[aria-modal]')) return;
      const stops = [...document.querySelectorAll<HTMLElement>(STOPS)];
      const place = stops.indexOf(event.target as HTMLElement);
      const step = STEPS[event.key];
      if (step === 1 && event.altKey) openNext();
      else if (step && place >= 0) stops[place + step]?.focus();
      else if (event.key === 'Escape' && place < 0) {
        (stops.find((stop) => stop.ariaCurrent === 'true') ?? stops[0])?.focus();
      } else return;
      event.preventDefault();
    }

    // Captured, because a text field keeps its keys to itself.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [focused, openNext]);
}
