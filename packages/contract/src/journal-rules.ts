import { Refusal } from './errors';
import {
  isSameText,
  type JournalChange,
  type JournalEntry,
  type JournalRemoval,
  type JournalWrite,
} from './journal';
import { stampAfter } from './sync';

/** A repeat older than this many writes counts as a conflict: a spare copy, never a loss. */
const REMEMBERED_WRITES = 50;

/** An entry as a server holds it. A deleted one has no text, and the version that its deleter saw. */
export interface JournalRecord extends Omit<JournalEntry, 'user_id'> {
  deleted: boolean;
  /** Fingerprints of the latest writes, whether they won or lost. */
  writes: string[];
}

export interface JournalContext {
  epoch: string;
  /** A UUID that depends only on the given text, and reveals nothing of it. */
  fingerprint(text: string): string;
}

export interface JournalOutcome {
  /** The very record passed in, if nothing changes. */
  stored: JournalRecord;
  /** Text that would otherwise be lost. Store it unless its id is taken, so that it is kept once. */
  recovered?: JournalRecord;
  /** A recovered copy of the version that the caller went on from. Delete it, unless it was edited. */
  outdated?: { id: string; base_updated_at: string };
}

type Wording = Pick<JournalRecord, 'id' | 'title' | 'body' | 'created_at' | 'updated_at'>;

function fingerprintOf({ id, updated_at, title, body }: Wording, context: JournalContext) {
  return context.fingerprint(JSON.stringify([id, updated_at, title, body]));
}

/** A version that once stood is copied under an id that its name alone gives. */
function copyIdOf(
  version: Pick<JournalRecord, 'id' | 'epoch' | 'updated_at'>,
  context: JournalContext,
) {
  return context.fingerprint(JSON.stringify([version.id, version.epoch, version.updated_at]));
}

/** Where a write's text is kept if it lost, or if it stood and was then replaced. */
export function copyIdsOf(write: JournalWrite, context: JournalContext): string[] {
  return [fingerprintOf(write, context), copyIdOf({ ...write, epoch: context.epoch }, context)];
}

function copyOfBase(
  id: string,
  base: string | null | undefined,
  epoch: string | undefined,
  context: JournalContext,
) {
  if (!base || !epoch) return undefined;
  return { id: copyIdOf({ id, epoch, updated_at: base }, context), base_updated_at: base };
}

function recoveredCopy(id: string, loser: Wording, context: JournalContext): JournalRecord {
  const { title, body, created_at, updated_at } = loser;
  const copy = { id, title, body, created_at, updated_at };
  const writes = [fingerprintOf(copy, context)];
  return { ...copy, epoch: context.epoch, recovered: true, deleted: false, writes };
}

/**
 * Whether whoever saw `base` has `version` behind them. Within one epoch an entry's versions form a
 * single line with rising stamps, so a later base, which only a restore leaves, covers it too.
 */
function hasSeen(version: JournalRecord, base: string | null, baseEpoch: string | undefined) {
  if (base === null) return false;
  if (baseEpoch === undefined) return base === version.updated_at;
  return baseEpoch === version.epoch && base >= version.updated_at;
}

/** Decides what a write does to an entry. */
export function settleJournalWrite(
  stored: JournalRecord | undefined,
  write: JournalWrite,
  context: JournalContext,
): JournalOutcome {
  const { base_updated_at: base, base_epoch: baseEpoch, ...version } = write;
  const fingerprint = fingerprintOf(write, context);
  if (stored?.writes.includes(fingerprint)) return { stored };

  // After a restore, devices hand back the versions they hold, unedited.
  const isHandedBack = baseEpoch !== undefined && base === write.updated_at;
  const epoch = isHandedBack ? baseEpoch : context.epoch;
  const writes = [...(stored?.writes ?? []), fingerprint].slice(-REMEMBERED_WRITES);
  const written = { ...version, epoch, deleted: false, writes };
  if (!stored) return { stored: written };
  if (isHandedBack && hasSeen(written, stored.updated_at, stored.epoch)) return { stored };

  const outdated = isHandedBack ? undefined : copyOfBase(write.id, base, baseEpoch, context);
  const loses = () => ({
    stored: { ...stored, writes },
    recovered: recoveredCopy(fingerprint, write, context),
    outdated,
  });
  if (stored.deleted) return loses();

  const successor = {
    ...written,
    created_at: stored.created_at,
    updated_at: stampAfter(stored.updated_at, write.updated_at),
  };
  if (hasSeen(stored, base, baseEpoch)) return { stored: successor };

  const isNewer = write.updated_at > stored.updated_at;
  if (isSameText(write, stored)) {
    return { stored: isNewer ? successor : { ...stored, writes }, outdated };
  }
  if (!isNewer) return loses();
  const recovered = recoveredCopy(copyIdOf(stored, context), stored, context);
  return { stored: successor, recovered, outdated };
}

/** Decides what a deletion does to an entry. Without a base, it takes whatever stands. */
export function settleJournalRemoval(
  stored: JournalRecord | undefined,
  { id, base_updated_at: base, base_epoch: baseEpoch }: JournalRemoval & { id: string },
  context: JournalContext,
): JournalOutcome {
  const outdated = copyOfBase(id, base, baseEpoch, context);
  if (stored?.deleted) return { stored, outdated };

  // With a base, an unknown entry is one that a restore dropped, and another device may hand it back.
  const lastSeen = base ?? stored?.updated_at;
  if (!lastSeen) throw journalEntryNotFound();

  const hasUnseenText = stored && !hasSeen(stored, lastSeen, base ? baseEpoch : undefined);
  return {
    stored: {
      id,
      title: null,
      body: '',
      created_at: lastSeen,
      updated_at: lastSeen,
      epoch: baseEpoch ?? stored?.epoch ?? context.epoch,
      recovered: false,
      deleted: true,
      writes: stored?.writes ?? [],
    },
    recovered: hasUnseenText
      ? recoveredCopy(copyIdOf(stored, context), stored, context)
      : undefined,
    outdated,
  };
}

export function journalEntryNotFound(): Refusal {
  return new Refusal('not_found', 'There is no such journal entry.');
}

export function toJournalChange(record: JournalRecord, user_id: string): JournalChange {
  const { deleted, writes: _writes, ...entry } = record;
  return deleted ? { id: entry.id, deleted } : { ...entry, user_id };
}
