import type { Connection } from '@therapist-finder/contract';

import { useChat } from '@/stores/chat';
import { saveConversation } from '@/stores/conversation';

const WARNING =
  'You get a text file with every message and its date. The app can’t protect it: anyone who opens the file can read it.';
const OFFLINE = 'You’re offline, so it will hold only the messages that are on this device.';

export const savingQuestion = (connection: Connection, ownName: string) => ({
  title: 'Save this conversation?',
  text: useChat.getState().socket === 'offline' ? `${WARNING}\n\n${OFFLINE}` : WARNING,
  confirmLabel: 'Save as a text file',
  onConfirm: () => saveConversation(connection, ownName),
});
