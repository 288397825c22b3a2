import { expect, it, onTestFinished, vi } from 'vitest';

import { chatScene, eventually } from '../../../test/support/chat-scene';
import { phone as audio } from '../../../test/support/fake-expo-audio';
import { createExpoPlayer } from '../audio/expo-player';

vi.mock(
  'expo-audio',
  async () => (await import('../../../test/support/fake-expo-audio')).expoAudio,
);

it('reconnects behind a locked Android screen, where only the player’s events arrive', async () => {
  const HOUR_MS = 3_600_000;
  const { deviceOf, client, therapist, say, id } = chatScene();
  // No timer of an hour fires during this test, as none does on that phone.
  const phone = await deviceOf(client, { backoffMs: () => HOUR_MS });
  phone.conditions.setState({ foreground: false });
  const recording = { uri: 'rain', loop: true, startAt: { position: 0, duration: 0 } };
  createExpoPlayer({ onStatus() {}, shouldPlay: () => true }, 1000).load(recording);
  const [player] = audio.players;
  player.play();
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  function playForAnHour() {
    vi.setSystemTime(Date.now() + HOUR_MS);
    player.advance(1);
  }

  phone.network.setOnline(false);
  playForAnHour();
  await eventually(() => phone.state.socket).toBe('offline');
  phone.network.setOnline(true);
  say(therapist, 'After the server’s restart');
  playForAnHour();
  await eventually(() => phone.alerts).toEqual([{ kind: 'message', connectionId: id }]);
});

it('replaces the socket when the network changes type, and gets what the dead one missed', async () => {
  const { deviceOf, client, therapist, say, id } = chatScene();
  const phone = await deviceOf(client);
  phone.conditions.setState({ networkType: 'wifi' });
  phone.conditions.setState({ foreground: false });
  expect(phone.calls('connect')).toHaveLength(1);

  phone.network.drop('push message:new');
  say(therapist, 'Sent to the dead socket');
  phone.conditions.setState({ networkType: 'cellular' });
  await eventually(() => phone.bodies(id)).toEqual(['Sent to the dead socket']);
  expect(phone.calls('connect')).toHaveLength(2);
});
