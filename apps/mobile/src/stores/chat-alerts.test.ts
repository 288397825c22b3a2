import { beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { EMPTY_CHAT } from '@/lib/chat/state';
import { dismissChatAlert } from '@/lib/notifications/chat-alerts';

import { memoryDatabase } from '../../test/support/memory-sql';
import { startAlerts } from './chat-alerts';

vi.mock('@/lib/announce', () => ({}));
vi.mock('@/lib/conditions/device-conditions', () => ({}));
vi.mock('@/lib/notifications/chat-alerts', () => ({ dismissChatAlert: vi.fn(async () => {}) }));
vi.mock('@/lib/notifications/permission', () => ({
  readNotificationPermission: async () => 'granted',
}));
vi.mock('./playback', () => ({}));

beforeEach(() => void vi.clearAllMocks());

function stateWith({ unseenAnswer = null, ...fields }) {
  const members = { client_id: 'sam', therapist_id: 'alex', peer: { id: 'sam' } };
  const connection = { id: 'one', status: 'active', unread_count: 0, ...members, ...fields };
  return { ...EMPTY_CHAT, connections: { one: connection }, unseenAnswer };
}

async function alertedBy(fields) {
  const store = createStore(() => stateWith(fields));
  const { signal } = new AbortController();
  const account = { db: await memoryDatabase(), conditions: createStore(() => ({})), signal };
  return { store, stop: startAlerts(account, { store }) };
}

const CAUSES = [
  ['a message', { unread_count: 1 }],
  ['a request', { status: 'pending' }],
  ['an answer', { unseenAnswer: 'one' }],
  ['a closing note', { status: 'ended', note_unseen: true }],
];

test.each(CAUSES)('the alert for %s goes once it is dealt with', async (_, fields) => {
  const { store } = await alertedBy(fields);
  store.setState(stateWith(fields));
  expect(dismissChatAlert).not.toHaveBeenCalled();
  store.setState(stateWith({}));
  expect(dismissChatAlert.mock.calls).toEqual([['one']]);
});

test.each(CAUSES)('the alert for %s goes on signing out', async (_, fields) => {
  const { stop } = await alertedBy(fields);
  stop();
  expect(dismissChatAlert.mock.calls).toEqual([['one']]);
});
