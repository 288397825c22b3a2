import type { Background } from './jobs/background';
import type { Events } from './sockets/events';
import type { Sockets } from './sockets/sockets';
import type { RequestQueues } from './limits/queues';
import type { Log } from './log';
import type { SendMail } from './mail';
import type { Settings } from './settings';
import type { Store } from './store/store';
import type { WriteGuard } from './write-guard';

/** What every area of a running server works with. */
export interface Services extends Store {
  settings: Settings;
  log: Log;
  sendMail: SendMail;
  sockets: Sockets;
  events: Events;
  background: Background;
  writeGuard: WriteGuard;
  queues: RequestQueues;
}
