import { writeFile } from 'node:fs/promises';

import { deleteAccount } from '../areas/account/deletion';
import { exportAccount } from '../areas/account/export';
import { exportNoticeTo } from '../areas/alerts/emails';
import { resolveTypedPath, type Command } from '../platform/commands/command';
import type { Queryable } from '../platform/database/database';
import { enqueueJob, hasJob } from '../platform/jobs/queries';
import { createMailer, isRefusedAddress } from '../platform/mail';
import { OperatorError } from '../platform/operator-error';
import { explainFailure } from './explain-failure';
import { refuseToOverwrite, writeNewFile } from './new-file';
import { accountAt } from './people';

/** Anyone else can sign in, so the operator has no cause to touch their data. */
async function suspendedAccountAt(tx: Queryable, typed: string) {
  const account = await accountAt(tx, typed);
  if (account.suspended_at) return account;
  throw new OperatorError(
    `${account.email} is not suspended, so they can do this themselves, in Settings.`,
  );
}

export const exportCommand: Command = {
  usage: 'EMAIL FILE',
  summary: 'Save a suspended person’s data for them. They are emailed that you did',
  async run({ db, cipher, print }, address, name) {
    const account = await suspendedAccountAt(db.owner, address);
    const path = resolveTypedPath(name);
    refuseToOverwrite(path);
    await writeNewFile(path, async (file) => {
      // First, so that not even part of it can be read without their knowing.
      await enqueueJob(db.owner, 'mail_export', account.id);
      await writeFile(file, await exportAccount({ db, cipher }, account));
    }).catch(explainFailure(`Nothing was exported to ${path}`));
    print(`Saved the data of ${account.email} to ${path}. The server emails them that you did.`);
    print(
      'It is not encrypted, and holds their private writing. Pass it on unread, then delete it.',
    );
  },
};

export const deleteCommand: Command = {
  usage: 'EMAIL',
  summary: 'Delete a suspended person’s account, as they could have in Settings',
  async run({ db, cipher, settings, print }, address) {
    const { id, email } = await suspendedAccountAt(db.owner, address);
    // The server could not send this afterwards, since the address goes with the account.
    if (await hasJob(db.owner, 'mail_export', id)) {
      await createMailer(settings)(exportNoticeTo(email)).catch((error: unknown) => {
        if (isRefusedAddress(error)) return;
        explainFailure('Nothing was deleted, since they must first be emailed of the export')(
          error,
        );
      });
    }
    await db.transaction((tx) => deleteAccount(tx, cipher, id));
    print(`Deleted the account of ${email}.`);
    print('The address can join again, unsuspended. Blocks and open reports then apply to it.');
  },
};
