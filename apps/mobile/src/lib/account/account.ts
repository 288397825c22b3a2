import type { Role } from '@therapist-finder/contract';

import type { Api } from '../api/api';
import type { Credentials } from '../api/http-api';
import type { Conditions } from '../conditions/conditions';
import type { DeviceDatabase, Queries } from '../database/device-database';

/** What an area of the app gets to work with while someone is signed in. */
export interface Account {
  id: string;
  role: Role;
  credentials: Credentials;
  api: Api;
  db: DeviceDatabase;
  conditions: Conditions;
  /** Aborts when the account leaves the device. From then on `db` rejects every query. */
  signal: AbortSignal;
}

/** An area's part in signing in and out. */
export interface AccountService {
  /** Reads what the first screen can't be drawn without. */
  load?(db: DeviceDatabase): Promise<void>;
  /** Returns how to stop, which also clears what the area holds in memory. */
  start?(account: Account): (() => void) | undefined;
  /** Saves to the device whatever is only in memory. */
  flush?(): Promise<void>;
  /** Whether erasing the device now would lose writing. Also asked while stopped. */
  hasUnsentWork?(db: Queries): Promise<boolean>;
  /** Removes what the area keeps outside the database, such as files or scheduled alerts. */
  erase?(): Promise<void>;
}
