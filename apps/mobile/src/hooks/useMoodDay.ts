import { useState } from 'react';

import { useOnScreen } from './useOnScreen';
import { useToday } from './useToday';

/** The day that the Mood form is for. At midnight it stays, until the screen or the app is left. */
export function useMoodDay() {
  const today = useToday();
  const onScreen = useOnScreen();
  const [heldDay, setHeldDay] = useState<string>();
  if (heldDay && !onScreen) setHeldDay(undefined);
  return {
    today,
    day: heldDay ?? today,
    /** Call it when the person starts on the form. An untouched form follows the calendar. */
    hold: () => setHeldDay(heldDay ?? today),
    release: () => setHeldDay(undefined),
  };
}
