import type { BreathingPattern } from '@therapist-finder/contract';

interface Breath {
  phase: 'inhale' | 'hold' | 'exhale';
  /** Counts from 1. */
  cycle: number;
  /** The countdown shown, which ends on 1. */
  secondsLeft: number;
  /** How full the lungs are, from 0 to 1. */
  fullness: number;
}

export function lengthMs({ inhale, hold, exhale, cycles }: BreathingPattern): number {
  return (inhale + hold + exhale) * cycles * 1000;
}

/** Where the exercise stands. It depends on the elapsed time alone, so late timers add no drift. */
export function breathAt({ inhale, hold, exhale }: BreathingPattern, elapsedMs: number): Breath {
  'worklet';
  const cycleMs = (inhale + hold + exhale) * 1000;
  const cycle = Math.floor(elapsedMs / cycleMs) + 1;
  const second = (elapsedMs % cycleMs) / 1000;
  const eased = (progress: number) => (1 - Math.cos(Math.PI * progress)) / 2;

  if (second < inhale) {
    const secondsLeft = Math.ceil(inhale - second);
    return { phase: 'inhale', cycle, secondsLeft, fullness: eased(second / inhale) };
  }
  if (second < inhale + hold) {
    return { phase: 'hold', cycle, secondsLeft: Math.ceil(inhale + hold - second), fullness: 1 };
  }
  const left = inhale + hold + exhale - second;
  return { phase: 'exhale', cycle, secondsLeft: Math.ceil(left), fullness: eased(left / exhale) };
}
