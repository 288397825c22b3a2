import { Mutex } from 'async-mutex';
import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';

import type { AccountService } from '@/lib/account/account';
import type { SentCode } from '@/lib/account/sent-code';
import { setCovered } from '@/lib/conditions/device-conditions';
import type { Queries } from '@/lib/database/device-database';
import { storedValue } from '@/lib/database/stored-value';
import { msUntilNextGuess, NO_WRONG_GUESSES, type WrongGuesses } from '@/lib/lock/guesses';
import { hashPin, isPin, type HashedPin } from '@/lib/lock/pin';

import { currentAccount } from './session';

export interface AppLock {
  pin: HashedPin;
  /** The time away after which the app locks. */
  afterMs: number;
  biometrics: boolean;
  wrongGuesses: WrongGuesses;
  /** Kept here, since the phone may restart the app while its owner reads their mail. */
  resetCode?: SentCode;
}

/** `away` is blank but not yet locked, so that no old frame shows when the app returns. */
export type LockStatus = 'open' | 'away' | 'locked';

const DEFAULTS = { afterMs: 60_000, biometrics: false };
// Android's biometric prompt can put the app in the background, and answer before it is back.
const PROMPT_CLOSING_MS = 2000;

const storedLock = storedValue<AppLock>('app-lock');
const guesses = new Mutex();

interface LockState {
  lock?: AppLock;
  status: LockStatus;
  /** The person has just locked it themself, so it shouldn't open again on seeing their face. */
  isByHand?: boolean;
}

export const useAppLock = create<LockState>(() => ({ status: 'open' }));
useAppLock.subscribe(({ status }) => setCovered(status !== 'open'));

export async function loadAppLock(db: Queries, status: LockStatus): Promise<void> {
  const lock = await storedLock.read(db);
  useAppLock.setState({ lock, status: lock ? status : 'open' });
}

async function save(lock: AppLock): Promise<void> {
  await storedLock.write(currentAccount().db, lock);
  useAppLock.setState({ lock });
}

export async function changeLock(changes: Partial<AppLock>): Promise<void> {
  const { lock } = useAppLock.getState();
  if (lock) await save({ ...lock, ...changes });
}

/** Turns the lock on, or gives it a new PIN. */
export async function setPin(typed: string): Promise<void> {
  const pin = await hashPin(typed);
  const { afterMs, biometrics } = useAppLock.getState().lock ?? DEFAULTS;
  await save({ pin, afterMs, biometrics, wrongGuesses: NO_WRONG_GUESSES });
}

export async function removeLock(): Promise<void> {
  await storedLock.remove(currentAccount().db);
  useAppLock.setState({ lock: undefined, status: 'open' });
}

/** A full disk must not keep the owner out, so the change stands even if it can't be saved. */
async function note(changes: Partial<AppLock>): Promise<void> {
  await changeLock(changes).catch(() =>
    useAppLock.setState(({ lock }) => ({ lock: lock && { ...lock, ...changes } })),
  );
}

/** For when the owner has shown who they are. */
export const forgiveGuesses = () => note({ wrongGuesses: NO_WRONG_GUESSES, resetCode: undefined });

/** A wrong guess is saved before it is answered, so closing the app does not undo it. */
export function checkPin(typed: string): Promise<boolean> {
  return guesses.runExclusive(async () => {
    const { lock } = useAppLock.getState();
    if (!lock || msUntilNextGuess(lock.wrongGuesses, Date.now()) > 0) return false;
    const isRight = await isPin(typed, lock.pin);
    if (isRight) await forgiveGuesses();
    else await note({ wrongGuesses: { count: lock.wrongGuesses.count + 1, lastAt: Date.now() } });
    return isRight;
  });
}

let isOverdue = () => true;

function goAway(allowedMs: number): void {
  const [clock, uptime] = [Date.now(), performance.now()];
  // The clock can be set back, and the uptime stops while the phone sleeps.
  isOverdue = () =>
    Date.now() < clock || Math.max(Date.now() - clock, performance.now() - uptime) >= allowedMs;
  useAppLock.setState({ status: 'away' });
}

export function unlock(): void {
  useAppLock.setState({ isByHand: false });
  if (AppState.currentState === 'background') goAway(PROMPT_CLOSING_MS);
  else useAppLock.setState({ status: 'open' });
}

export function lockNow(): void {
  useAppLock.setState({ status: 'locked', isByHand: true });
}

// Not on `inactive`, which iOS also reports under its Face ID prompt and notification shade.
function followAppState(state: AppStateStatus): void {
  const { lock, status } = useAppLock.getState();
  if (lock && status === 'open' && state === 'background') goAway(lock.afterMs);
  if (status === 'away' && state === 'active') {
    useAppLock.setState({ status: isOverdue() ? 'locked' : 'open' });
  }
}

export const appLockService: AccountService = {
  start() {
    const subscription = AppState.addEventListener('change', followAppState);
    return () => {
      subscription.remove();
      useAppLock.setState(useAppLock.getInitialState(), true);
    };
  },
};
