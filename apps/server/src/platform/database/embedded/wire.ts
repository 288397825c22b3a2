// The little of PostgreSQL's wire protocol that it takes to share one session.
// A message is a type letter, then its length, then its contents.

const HEADER_BYTES = 5;

function frame(type: string, contents: string): Buffer {
  const message = Buffer.from(`${type}....${contents}`);
  message.writeInt32BE(message.length - 1, 1);
  return message;
}

export const simpleQuery = (statement: string) => frame('Q', `${statement}\0`);

/** "No password needed" and "ready": the socket file's permissions have done the checking. */
export const WELCOME = Buffer.concat([frame('R', '\0\0\0\0'), frame('Z', 'I')]);

/** A reply ends with a status letter, which is I when no transaction is open. */
export const leavesSessionIdle = (reply: Buffer) => reply.at(-1) === 'I'.charCodeAt(0);

/** Yields a client's greeting, then each whole request: everything up to a Query or a Sync. */
export async function* requestsFrom(client: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  // The greeting alone has no type letter, so one is added.
  let unread: Buffer = Buffer.from('Q');
  let scanned = 0;
  for await (const chunk of client) {
    unread = Buffer.concat([unread, chunk]);
    while (unread.length >= scanned + HEADER_BYTES) {
      const type = unread.toString('latin1', scanned, scanned + 1);
      const end = scanned + 1 + unread.readUInt32BE(scanned + 1);
      if (type === 'X') return;
      if (end > unread.length) break;
      scanned = end;
      if (type === 'Q' || type === 'S') {
        yield unread.subarray(0, end);
        unread = unread.subarray(end);
        scanned = 0;
      }
    }
  }
}
