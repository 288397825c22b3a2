import { expect, test, vi } from 'vitest';

import { mediaFiles } from '../../test/support/memory-media-files';
import { sampleContent } from '../../test/support/sample-content';
import { catalog } from './catalog';
import { downloads } from './downloads';
import { listening } from './listening';
import { deleteMix, saveMix } from './mixes';
import { playback } from './playback';

vi.mock('expo-audio', async () => (await import('../../test/support/fake-expo-audio')).expoAudio);
vi.mock('expo-image', () => ({ Image: { prefetch() {} } }));
vi.mock('@/lib/api/server-url', () => ({ serverUrl: 'https://clinic.example' }));
vi.mock('@/lib/audio/lock-screen-cover', () => ({ lockScreenCover: async () => undefined }));
vi.mock('@/lib/downloads/media-files', () => import('../../test/support/memory-media-files'));
vi.mock('@/lib/conditions/device-conditions', async () => {
  const { createStore } = await import('zustand/vanilla');
  return { deviceConditions: createStore(() => ({ online: true, foreground: true })) };
});

test('deleting a mix removes its download after one of its sounds was withdrawn', async () => {
  const { rain, surf } = sampleContent;
  catalog.setState({ items: [rain, surf] });
  playback.toggleSound(rain);
  playback.toggleSound(surf);
  saveMix('Shore');
  await vi.waitFor(() => expect(mediaFiles.files.size).toBe(2));

  catalog.setState({ items: [rain] });
  deleteMix(listening.getState().mixes[0]);
  expect(downloads.state.getState().requests).toEqual([]);
  expect(mediaFiles.files.size).toBe(0);
});
