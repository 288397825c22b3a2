import type { Services } from '../../platform/services';
import { findExpired, recordUse } from './sessions';

const SWEEP_MS = 30_000;

/** Closes the sockets whose token has expired. Sending on a socket is use, and listening is not. */
export function expireSockets({ db, sockets, background }: Services): void {
  let used = new Set<string>();
  sockets.io.on('connection', (device) => device.onAny(() => used.add(device.data.tokenHash)));

  background.every('socket expiry', SWEEP_MS, async () => {
    const devices = [...sockets.io.sockets.sockets.values()];
    const active = [...used];
    used = new Set();
    if (devices.length > 0) {
      const expired = await findExpired(
        db.owner,
        devices.map(({ data }) => data.tokenHash),
      );
      for (const device of devices) {
        if (expired.has(device.data.tokenHash)) device.disconnect(true);
      }
    }
    if (active.length > 0) await recordUse(db.owner, active);
  });
}
