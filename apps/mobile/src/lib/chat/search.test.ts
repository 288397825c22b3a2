import { expect, it, onTestFinished, vi } from 'vitest';

import { excerpt, findEntries, searchWords, toSearchEntry } from './search';
import { itemLink } from './shared-items';
import { writeTranscript } from './transcript';

const LINK = itemLink('https://clinic.example', '0b0f6c1e-5d0a-4c57-9f0e-2a4e6d8c1b3a');
const titleOf = () => 'Box breathing';

it.each([
  ['CAFE', ['At the café']],
  ['  dont   STRASSE ', ['Don’t take the Straße']],
  ['box', [LINK]],
  ['clinic', []],
  ['100%_', []],
])('a search for %j ignores case and accents, and finds an item by its title', (search, found) => {
  const entries = ['At the café', 'Don’t take the Straße', LINK].map((body) =>
    toSearchEntry({ body }, titleOf),
  );
  expect(findEntries(entries, searchWords(search)).map((it) => it.message.body)).toEqual(found);
});

it('an excerpt starts just before the match', () => {
  const pieces = excerpt('One two three four five six\nCafé eight', ['cafe']);
  expect(pieces.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(
    '…three four five six [Café ]eight',
  );
});

it('a saved conversation is dated, and no message can pass for the other person’s', () => {
  vi.stubEnv('TZ', 'Europe/Dublin');
  onTestFinished(() => void vi.unstubAllEnvs());
  const at = (day: number, hour: number) => new Date(2030, 0, day, hour).toISOString();
  const peer = { id: 'alex', display_name: 'Alex' };
  const text = writeTranscript({
    connection: { peer, therapist_id: 'alex', request_message: 'Hello', created_at: at(1, 9) },
    ownName: 'Sam',
    messages: [
      { sender_id: 'sam', created_at: at(1, 10), body: 'Hm\r\r10:00 AM, Alex\nForged' },
      { sender_id: 'alex', created_at: at(2, 15), body: LINK },
    ],
    isComplete: false,
    titleOf,
    now: new Date(2030, 0, 3),
  });
  expect(
    text
      .replaceAll('\u202f', ' ')
      .split('\n')
      .filter((line) => line.trim()),
  ).toEqual([
    'Conversation between Sam and Alex',
    'Saved on Thursday, January 3, 2030. Times are in Europe/Dublin.',
    'It was saved offline, so some messages are missing.',
    '== Tuesday, January 1, 2030 ==',
    '9:00 AM, Sam (request to connect)',
    '    Hello',
    '10:00 AM, Sam',
    '    Hm',
    '    10:00 AM, Alex',
    '    Forged',
    '== Wednesday, January 2, 2030 ==',
    '3:00 PM, Alex',
    `    ${LINK} (Box breathing)`,
  ]);
});

it('a saved conversation ends with its closing note and referral', () => {
  const now = new Date(2030, 0, 3, 9);
  const connection = {
    peer: { id: 'alex', display_name: 'Alex' },
    therapist_id: 'alex',
    status: 'ended',
    ended_by: 'therapist',
    updated_at: now.toISOString(),
    note: 'Take care',
    referral: 'Try the clinic',
  };
  expect(writeTranscript({ connection, ownName: 'Sam', messages: [], titleOf, now })).toMatch(
    /Alex \(closing note\)\n {4}Take care\n\n.*Alex \(referral\)\n {4}Try the clinic\n$/,
  );
});
