import { counted } from '../../platform/commands/terminal';
import type { Label } from './archive';

/** Counts what passes into or out of a backup, so the operator can see that it is the right one. */
export function createSummary() {
  const rows = new Map<string, number>();
  let files = 0;

  return {
    note(label: Label): void {
      if (label.kind === 'rows') rows.set(label.table, (rows.get(label.table) ?? 0) + label.count);
      if (label.kind === 'file' && label.offset === 0) files += 1;
    },

    describe: () =>
      [
        counted(rows.get('profiles') ?? 0, 'account'),
        counted(rows.get('messages') ?? 0, 'message'),
        counted(rows.get('photos') ?? 0, 'photo'),
        counted(files, 'published file'),
      ].join(', '),
  };
}
