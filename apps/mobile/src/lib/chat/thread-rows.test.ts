import { describe, expect, it } from 'vitest';

import { threadRows } from './thread-rows';

const at = (day: number, hour: number, minute = 0) =>
  new Date(2030, 0, day, hour, minute).toISOString();

function outline(
  lines,
  { therapistRead = 0, unreadAfter = null, unsent = [], firstSeq = 1, ...rest } = {},
) {
  const connection = {
    client_id: 'me',
    therapist_id: 'them',
    peer: { id: 'them' },
    therapist_read_seq: therapistRead,
  };
  const messages = lines.map(([sender_id, created_at], index) => {
    const seq = firstSeq + index;
    return { seq, sender_id, created_at, client_temp_id: `t${seq}`, body: '' };
  });
  return threadRows({ connection, messages, unsent, unreadAfter, ...rest })
    .reverse()
    .map((row) => (row.kind === 'bubble' ? row.delivery + (row.endsGroup ? '.' : '') : row.kind))
    .join(' ');
}

describe('a thread’s rows', () => {
  it('groups by sender, tick and closeness in time, under local days', () => {
    const lines = [
      ['them', at(1, 23, 58)],
      ['them', at(2, 0, 1)],
      ['them', at(2, 0, 2)],
      ['them', at(2, 0, 30)],
      ['me', at(2, 0, 31)],
      ['me', at(2, 0, 31)],
      ['me', at(2, 0, 32)],
    ];
    expect(outline(lines, { therapistRead: 6 })).toBe(
      'day received. day received received. received. read read. sent. end',
    );
  });

  it('puts the divider before the other side’s first unread message, if that is loaded', () => {
    const lines = ['them', 'me', 'them'].map((sender) => [sender, at(1, 9)]);
    expect(outline(lines, { unreadAfter: 1 })).toBe('day received. sent. unread received. end');
    expect(outline(lines, { unreadAfter: 1, firstSeq: 500 })).not.toContain('unread');
  });

  it('puts messages that the server lost where they were written, under a notice', () => {
    const lines = [9, 12].map((hour) => ['them', at(1, hour)]);
    const lost = [8, 10, 11, 13].map((hour) => ({
      ...{ sender_id: 'them', client_temp_id: `lost ${hour}` },
      ...{ created_at: at(1, hour), isLost: true },
    }));
    expect(outline(lines, { lost })).toBe(
      'day restored lost. received. restored lost. lost. received. restored lost. end',
    );
    expect(outline(lines, { lost, firstSeq: 50, hasNewer: true })).toBe(
      'day received. restored lost. lost. received.',
    );
  });

  it('keeps unsent messages last, whenever they were written', () => {
    const waiting = { created_at: at(1, 9), refusal: null };
    const unsent = [3, 0, 0].map((failures) => ({ ...waiting, failures }));
    expect(outline([['them', at(2, 9)]], { unsent })).toBe(
      'day received. failed sending sending. end',
    );
  });
});
