// The app's only ways to its server. Screen tests replace this module with the fake server.
import type { Api } from './api/api';
import { createHttpApi, type Credentials } from './api/http-api';
import { serverUrl } from './api/server-url';
import { createSocketTransport } from './chat/socket-transport';
import type { ChatTransport } from './chat/transport';

export function connectApi(credentials?: Credentials): Api {
  return createHttpApi(serverUrl, credentials);
}

export function connectChat({ token }: Credentials): ChatTransport {
  return createSocketTransport({ url: serverUrl, token });
}
