import type { StoreApi } from 'zustand/vanilla';

export interface NetworkState {
  /** The device has a network. The server may still be out of reach. */
  online: boolean;
  /** Such as `wifi` or `cellular`, once a phone has said. */
  networkType?: string;
}

export interface ConditionsState extends NetworkState {
  /** The app is on screen: not in the background, locked, or in a hidden tab. */
  foreground: boolean;
}

export type Conditions = StoreApi<ConditionsState>;

export function hasReturned(now: ConditionsState, before: ConditionsState): boolean {
  return (now.online && !before.online) || (now.foreground && !before.foreground);
}

/** Calls `listener` whenever the network or the person comes back. Returns how to stop. */
export function onReturn(conditions: Conditions, listener: () => void): () => void {
  return conditions.subscribe((now, before) => {
    if (hasReturned(now, before)) listener();
  });
}
