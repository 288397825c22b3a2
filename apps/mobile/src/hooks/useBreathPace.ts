import type { BreathingPattern } from '@therapist-finder/contract';
import { useEffect, useState } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { breathAt, lengthMs } from '@/lib/breathing/pace';
import { deviceConditions } from '@/lib/conditions/device-conditions';

/** One run through a pattern. The words and the circle both follow the time since it began. */
export function useBreathPace(pattern: BreathingPattern) {
  const totalMs = lengthMs(pattern);
  const [elapsedMs, setElapsedMs] = useState(0);
  /** While running: when it would have begun had it never been paused. */
  const [startedAt, setStartedAt] = useState<number>();
  /** The elapsed time again, moving with every frame. */
  const clock = useSharedValue(0);

  useEffect(() => {
    if (startedAt === undefined) return;
    let timer: ReturnType<typeof setTimeout>;
    const elapsed = () => Math.min(performance.now() - startedAt, totalMs);

    function tick() {
      const now = elapsed();
      setElapsedMs(now);
      if (now === totalMs) setStartedAt(undefined);
      else timer = setTimeout(tick, 1000 - (now % 1000));
    }

    tick();
    clock.set(elapsed());
    // Whether the circle moves under reduced motion is its own affair. Time passes either way.
    const evenly = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    clock.set(withTiming(totalMs, { duration: totalMs - elapsed(), ...evenly }));
    const stopWatching = deviceConditions.subscribe((now, before) => {
      if (before.foreground && !now.foreground) setStartedAt(undefined);
    });

    return () => {
      clearTimeout(timer);
      stopWatching();
      clock.set(elapsed());
      setElapsedMs(elapsed());
    };
  }, [clock, startedAt, totalMs]);

  const isRunning = startedAt !== undefined;
  const isFinished = elapsedMs >= totalMs;
  const restingStage = isFinished ? 'finished' : elapsedMs > 0 ? 'paused' : 'ready';

  function toggle() {
    const from = isFinished ? 0 : elapsedMs;
    setElapsedMs(from);
    setStartedAt(isRunning ? undefined : performance.now() - from);
  }

  return {
    stage: isRunning ? ('running' as const) : restingStage,
    breath: breathAt(pattern, elapsedMs),
    clock,
    toggle,
  } as const;
}
