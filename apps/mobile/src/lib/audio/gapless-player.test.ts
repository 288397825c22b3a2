import { expect, test, vi } from 'vitest';

import { createExpoPlayer } from './expo-player';
import { withGaplessLoops } from './gapless-player';
import { phone } from '../../../test/support/fake-expo-audio';

vi.mock(
  'expo-audio',
  async () => (await import('../../../test/support/fake-expo-audio')).expoAudio,
);

async function tick() {
  for (const player of phone.players) player.advance(0.25);
  await new Promise((resolve) => setTimeout(resolve));
}

/** Up to the moment when the unrolled copy has been started beside the original. */
async function beginHandover(unplayable = (_uri: string) => false) {
  phone.reset({ os: 'ios', durationOf: () => 90, unplayable });
  const copy = { uri: 'blob:unrolled', close: vi.fn() };
  const createPlayer = withGaplessLoops(
    (listener) => createExpoPlayer(listener, 1),
    async () => copy,
  );
  const onStatus = vi.fn();
  const player = createPlayer({ onStatus, shouldPlay: () => true });
  player.setVolume(0.5);
  player.showOnLockScreen({ title: 'Rain', subtitle: '', seekable: false });
  player.load({ uri: 'blob:original', loop: true, startAt: { position: 0, duration: 0 } });
  player.play();
  await tick();
  await tick();
  return { player, copy, onStatus };
}

const heard = () => phone.audible().map(({ uri, volume }) => `${uri} ${volume.toFixed(2)}`);

test('the unrolled copy takes over at equal power, with the lock screen', async () => {
  const { player, copy } = await beginHandover();
  expect(heard()).toEqual(['blob:original 0.35', 'blob:unrolled 0.35']);
  await tick();
  expect(heard()).toEqual(['blob:unrolled 0.50']);
  expect(phone.lockScreenOwner()?.uri).toBe('blob:unrolled');
  player.release();
  expect(phone.players).toEqual([]);
  expect(copy.close).toHaveBeenCalledOnce();
});

test('a pause on the lock screen in mid-handover silences both', async () => {
  await beginHandover();
  phone.pressOnLockScreen('pause');
  await tick();
  expect(heard()).toEqual([]);
});

test.each(['blob:original', 'blob:unrolled'])(
  'when the system pauses %s in mid-handover, the sound is paused, and resumes whole',
  async (uri) => {
    const { player, onStatus } = await beginHandover();
    // The other player's progress is on its way already, and so arrives before the pause’s status.
    phone.players.find((player) => player.uri !== uri)!.advance(0.25);
    phone.players.find((player) => player.uri === uri)!.setWantsToPlay(false);
    await tick();
    expect(heard()).toEqual([]);
    expect(onStatus).toHaveBeenLastCalledWith(expect.objectContaining({ state: 'paused' }));

    player.play();
    await tick();
    await tick();
    expect(heard()).toEqual(['blob:unrolled 0.50']);
  },
);

test('if the copy will not play, the original carries on', async () => {
  await beginHandover((uri) => uri === 'blob:unrolled');
  await tick();
  expect(heard()).toEqual(['blob:original 0.50']);
  expect(phone.players).toHaveLength(1);
});
