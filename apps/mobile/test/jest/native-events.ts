import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls the listeners that were given to one of React Native's mocks and not yet removed. */
export function emit({ addEventListener: { mock } }, event: string, payload?) {
  const listeners = mock.calls.filter(
    ([name], index) => name === event && mock.results[index].value.remove.mock.calls.length === 0,
  );
  return act(async () => listeners.forEach(([, listener]) => listener(payload)));
}

export async function moveThrough(...states: string[]) {
  for (const state of states) await emit(AppState, 'change', (AppState.currentState = state));
}
