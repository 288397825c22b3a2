import type { Account } from '@/lib/account/account';
import { createListeningStore, NO_LISTENING, type Listening } from '@/lib/audio/listening';
import { storedValue } from '@/lib/database/stored-value';

export const listening = createListeningStore();

const saved = storedValue<Listening>('listening');
let stopSaving: (() => void) | undefined;

export async function startListening({ db, signal }: Account): Promise<void> {
  const history = await saved.read(db);
  if (signal.aborted) return;
  listening.setState({ ...NO_LISTENING, ...history });
  // A disk too full to save this must not stop the audio.
  stopSaving = listening.subscribe((now) => saved.write(db, now).catch(() => undefined));
}

export function stopListening(): void {
  stopSaving?.();
  listening.setState(NO_LISTENING);
}
