import helmet from 'helmet';

import type { Api } from '../../platform/http/api';
import type { Services } from '../../platform/services';

const SELF = "'self'";
const NONE = "'none'";
/** Downloaded audio and a picked photo reach the page as these. */
const MADE_IN_THE_PAGE = ['blob:', 'data:'];

/** The page can load from, and talk to, this server only. */
const CONTENT_POLICY = {
  'default-src': [NONE],
  // SQLite is WebAssembly, and runs in a worker.
  'script-src': [SELF, "'wasm-unsafe-eval'"],
  'worker-src': [SELF],
  // react-native-web writes its styles into the page.
  'style-src': [SELF, "'unsafe-inline'"],
  'font-src': [SELF],
  'manifest-src': [SELF],
  'img-src': [SELF, ...MADE_IN_THE_PAGE],
  'media-src': [SELF, ...MADE_IN_THE_PAGE],
  'connect-src': [SELF, ...MADE_IN_THE_PAGE],
  'base-uri': [NONE],
  'form-action': [NONE],
  'frame-ancestors': [NONE],
};

const UNUSED_FEATURES = 'camera=(), geolocation=(), microphone=(), payment=(), usb=()';

export function securityHeaders({ app }: Api, { settings }: Services): void {
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    // The operator's other hosts, and a server on plain http, are not ours to pin to https.
    strictTransportSecurity: settings.publicUrl ? { includeSubDomains: false } : false,
    xFrameOptions: { action: 'deny' },
  });

  app.addHook('onRequest', (request, reply, done) => {
    // A reply that may be cached has to say so.
    reply.headers({ 'cache-control': 'no-store', 'permissions-policy': UNUSED_FEATURES });
    setHeaders(request.raw, reply.raw, () => done());
  });
}
