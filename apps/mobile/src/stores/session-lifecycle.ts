import { Refusal, type Session } from '@therapist-finder/contract';
import { Mutex } from 'async-mutex';
import { Image } from 'expo-image';

import type { Account } from '@/lib/account/account';
import { isSamePerson } from '@/lib/account/ownership';
import { finishSignOuts, isBeingRevoked, revokeToken } from '@/lib/account/revoke-token';
import { claimDevice } from '@/lib/account/sole-instance';
import { tokenVault } from '@/lib/account/token-vault';
import { connectApi } from '@/lib/backend';
import { deviceConditions } from '@/lib/conditions/device-conditions';
import { openDeviceStorage, type DeviceStorage } from '@/lib/database/device-database';
import { openSqlDriver } from '@/lib/database/sql-driver';

import { accountServices } from './account-services';
import { loadAppLock, type LockStatus } from './app-lock';
import { deviceOwner } from './profile';
import { currentAccount, setSession } from './session';
import { clearSignInProgress, loadSignInProgress } from './sign-in-progress';

const DELETED_NOTICE = 'Your account was deleted, and its data was removed from this device.';
const REVOKED_NOTICE = 'This device was signed out from another one, and its data was removed.';
const EXPIRED_NOTICE = 'You were signed out. Sign in again to pick up where you left off.';

// Signing in must wait for the erasing that a sign-out began.
const transitions = new Mutex();
let storage: DeviceStorage;
let stopAccount: (() => void) | undefined;

/** For what is kept while nobody is signed in. */
export const deviceDatabase = () => storage.connect();

async function flushServices(): Promise<void> {
  await Promise.allSettled(accountServices.map((service) => service.flush?.()));
}

async function eraseDevice(): Promise<void> {
  await storage.erase();
  await Promise.all(accountServices.map((service) => service.erase?.()));
  // Cached photos show whose client this was. A browser is told to store none.
  await Image.clearDiskCache();
}

async function enter({ token, profile }: Session, lockStatus: LockStatus): Promise<void> {
  const db = storage.connect();
  await Promise.all([loadAppLock(db, lockStatus), ...accountServices.map((it) => it.load?.(db))]);
  const life = new AbortController();
  const credentials = {
    token,
    onRejected: (refusal: Refusal) => void leave(signOutOptionsFor(refusal), life.signal),
  };
  const account: Account = {
    id: profile.id,
    role: profile.role,
    credentials,
    api: connectApi(credentials),
    db: storage.connect(life.signal),
    conditions: deviceConditions,
    signal: life.signal,
  };
  const stops = accountServices.map((service) => service.start?.(account));
  stopAccount = () => {
    for (const stop of stops) stop?.();
    life.abort();
  };
  setSession({ status: 'signed-in', account, profile });
}

interface SignOutOptions {
  erase: boolean;
  notice?: string;
}

/** A 401 keeps unsent work for the same account's next sign-in, unless it says to erase. */
function signOutOptionsFor({ detail }: Refusal): SignOutOptions {
  if (detail.code === 'account_deleted') return { erase: true, notice: DELETED_NOTICE };
  if (detail.erase) return { erase: true, notice: REVOKED_NOTICE };
  const suspended = detail.code === 'account_suspended';
  return { erase: false, notice: suspended ? detail.message : EXPIRED_NOTICE };
}

function leave({ erase, notice }: SignOutOptions, ended?: AbortSignal): Promise<void> {
  return transitions.runExclusive(async () => {
    if (ended?.aborted) return;
    try {
      await flushServices();
      setSession({ status: 'starting' });
      stopAccount?.();
      stopAccount = undefined;
      if (erase) await eraseDevice();
      await tokenVault.remove();
      await loadSignInProgress(storage.connect());
      setSession({ status: 'signed-out', notice });
    } catch (error) {
      setSession({ status: 'failed', error });
    }
  });
}

const leaveForGood = (token: string) => revokeToken(token, () => leave({ erase: true }));

async function resume(): Promise<void> {
  const [token, owner] = await Promise.all([
    tokenVault.read(),
    deviceOwner.read(storage.connect()),
  ]);
  // Android clears nothing while the app has no activity, so an erasing may have left photos.
  if (!owner) void Image.clearDiskCache();
  if (token && (await isBeingRevoked(token))) return leaveForGood(token);
  if (token && owner) {
    return transitions.runExclusive(() => enter({ token, profile: owner }, 'locked'));
  }
  if (!token) return leave({ erase: false });
  // With no owner, the token is either left from a removed install or has lost its cache.
  if (tokenVault.outlivesTheApp) return leaveForGood(token);
  try {
    const profile = await connectApi({ token, onRejected() {} }).getMe();
    await signIn({ token, profile });
  } catch (error) {
    if (!(error instanceof Refusal && error.endsSession)) throw error;
    await leave(signOutOptionsFor(error));
  }
}

/** Opens the device's data and picks up the last session. It needs no network. */
export async function startApp({ takeOver = false } = {}): Promise<void> {
  setSession({ status: 'starting' });
  try {
    stopAccount?.();
    stopAccount = undefined;
    if (!(await claimDevice({ takeOver, beforeLettingGo: flushServices }))) {
      return setSession({ status: 'open-elsewhere' });
    }
    storage = await openDeviceStorage(await openSqlDriver());
    await resume();
    finishSignOuts();
  } catch (error) {
    setSession({ status: 'failed', error });
  }
}

export async function hasUnsentWork(): Promise<boolean> {
  await flushServices();
  const db = storage.connect();
  const answers = await Promise.all(accountServices.map((service) => service.hasUnsentWork?.(db)));
  return answers.includes(true);
}

/** Whether signing this person in would erase writing that another account never got to send. */
export async function wouldEraseOthersWork({ profile }: Session): Promise<boolean> {
  const owner = await deviceOwner.read(storage.connect());
  return owner !== undefined && !isSamePerson(owner, profile) && hasUnsentWork();
}

export function signIn(session: Session): Promise<void> {
  return transitions.runExclusive(async () => {
    const db = storage.connect();
    const owner = await deviceOwner.read(db);
    if (owner && !isSamePerson(owner, session.profile)) await eraseDevice();
    await deviceOwner.write(db, session.profile);
    await tokenVault.write(session.token);
    await clearSignInProgress(db);
    // An emailed code shows who this is as well as the PIN does.
    await enter(session, 'open');
  });
}

/** Works offline too: the token leaves the device, and the server is told once it is in reach. */
export async function signOut(): Promise<void> {
  await leaveForGood(currentAccount().credentials.token);
}

/** For when the server has deleted the account. */
export function forgetDeletedAccount(): Promise<void> {
  return leave({ erase: true, notice: DELETED_NOTICE });
}
