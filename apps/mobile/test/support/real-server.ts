import { createHttpApi } from '@/lib/api/http-api';
import { createSocketTransport } from '@/lib/chat/socket-transport';

import { startTestServer } from '../../../server/test/test-server';

/** The real server, reached through the app's own clients, with the fake server's way to run it. */
export async function startRealServer() {
  const server = await startTestServer();
  const { url, operator } = server;
  return {
    server,
    stop: server.close,
    connectApi: (credentials?) => createHttpApi(url, credentials),
    connectChat: ({ token }) => createSocketTransport({ url, token }),
    lastCode: server.lastCode,
    verify: ({ email }) => operator('verify', email),
    reject: ({ email }, reason: string) => operator('reject', email, reason),
    suspend: ({ email }) => operator('suspend', email),
  };
}
