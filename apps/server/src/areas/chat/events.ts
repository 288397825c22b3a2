import type { Message } from '@therapist-finder/contract';

import { createDuplicateFilter } from '../../platform/duplicate-filter';
import type { Services } from '../../platform/services';
import type { Device } from '../../platform/sockets/sockets';
import { readMessagesAt, type MessagePlace } from './queries';

const keyOf = ({ connection_id, seq }: MessagePlace) => `${connection_id} ${seq}`;

function placeOf(key: string): MessagePlace {
  const [connection_id, seq] = key.split(' ');
  return { connection_id: connection_id!, seq: Number(seq) };
}

/** Other processes get a message's place only, and read it if they have a device to push it to. */
export function createMessagePusher({ db, cipher, sockets, events }: Services) {
  const isFirstPush = createDuplicateFilter();

  function pushHere(message: Message, to: string[], origin?: Device): void {
    if (isFirstPush(message.id)) sockets.emit(to, ['message:new', message], origin);
  }

  events.on('message', async (batch) => {
    const wanted = batch.filter(({ to }) => to.some((id) => sockets.devicesOf(id).length > 0));
    if (wanted.length === 0) return;
    const places = wanted.map(({ data }) => placeOf(data));
    const found = await readMessagesAt(db.owner, cipher, places);
    const messages = new Map(found.map((message) => [keyOf(message), message]));
    for (const { to, data } of wanted) {
      const message = messages.get(data);
      if (message) pushHere(message, to);
    }
  });

  return function pushMessage(message: Message, peerId: string, origin: Device): void {
    const to = [peerId, message.sender_id];
    pushHere(message, to, origin);
    events.publish({ kind: 'message', to, data: keyOf(message) });
  };
}
