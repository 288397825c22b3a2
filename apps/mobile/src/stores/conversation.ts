import type { Connection } from '@therapist-finder/contract';

import { Unreachable } from '@/lib/api/api';
import { toSearchEntry, type SearchEntry } from '@/lib/chat/search';
import { writeTranscript } from '@/lib/chat/transcript';
import { localDay } from '@/lib/dates';
import { offerFile } from '@/lib/export/export-file';

import { catalogItems } from './catalog';
import { chat, useChat } from './chat';

const titleOf = (itemId: string) => catalogItems().find(({ id }) => id === itemId)?.title;

/** All that the device has, newest first. Folding page by page keeps the screen responsive. */
export async function readConversation(id: string): Promise<SearchEntry[]> {
  const entries: SearchEntry[] = [];
  await chat().readHistory(id, (page) => {
    for (const message of page) entries.push(toSearchEntry(message, titleOf));
  });
  const lost = useChat.getState().lost[id]?.map((message) => toSearchEntry(message, titleOf));
  if (!lost) return entries;
  const timeOf = ({ message }: SearchEntry) => Date.parse(message.created_at);
  return [...entries, ...lost.reverse()].sort((a, b) => timeOf(b) - timeOf(a));
}

/** Offline, it saves what the device has, and the file says so. */
export async function saveConversation(connection: Connection, ownName: string): Promise<void> {
  let isComplete = true;
  try {
    await chat().fetchHistory(connection.id);
  } catch (error) {
    if (!(error instanceof Unreachable && useChat.getState().socket === 'offline')) throw error;
    isComplete = false;
  }
  const messages = (await readConversation(connection.id)).map((it) => it.message).reverse();

  const now = new Date();
  const sources = { connection, ownName, messages, isComplete, titleOf, now };
  await offerFile(`conversation-${localDay(now)}.txt`, writeTranscript(sources), 'text/plain');
}
