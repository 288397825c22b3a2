import { describe, expect, it } from 'vitest';

import { chatScene, eventually } from '../../../test/support/chat-scene';
import { clientList, joinedLabels, nextNeedingReply } from './client-list';

const client = (id: string, display_name: string, fields = {}) => ({
  id,
  client_id: `client ${id}`,
  peer: { id: `client ${id}`, display_name },
  status: 'active',
  accepted_at: '2030-01-15T10:00:00.000Z',
  updated_at: '2030-01-15T10:00:00.000Z',
  waiting_since: null,
  ...fields,
});
const byId = (...connections) => Object.fromEntries(connections.map((it) => [it.id, it]));

describe('the list of clients', () => {
  const all = byId(
    client('answered', 'Ana Van Kirk'),
    client('recent', 'Zoë Sample', { waiting_since: '2030-01-17T10:00:00.000Z' }),
    client('longest', 'Bo Lee', { waiting_since: '2030-01-16T10:00:00.000Z' }),
  );
  const keys = (search: string) => clientList(all, [], search).map(({ key }) => key);

  it('opens with the longest wait', () => {
    expect(keys('')).toEqual(['Needs reply', 'longest', 'recent', 'Up to date', 'answered']);
  });

  it('matches a name as people type it', () => {
    expect(keys(' sample ZOE')).toEqual(['Needs reply', 'recent']);
    expect(keys('vankirk')).toEqual(['Up to date', 'answered']);
    expect(keys('nobody')).toEqual([]);
  });

  it('turns to the next in line, or to the longest wait', () => {
    const line = [all.longest, all.recent];
    const after = (id) => nextNeedingReply(line, id)?.id;
    expect(['longest', 'recent', 'answered'].map(after)).toEqual(['recent', 'longest', 'longest']);
    expect(nextNeedingReply([all.recent], 'recent')).toBeUndefined();
    expect(nextNeedingReply([])).toBeUndefined();
  });

  it.each([
    ['2030-01-20T10:00:00.000Z', /^Joined [^:]+$/],
    ['2030-01-15T10:05:00.000Z', /^Joined .+:05[^(]*$/],
    ['2030-01-15T10:00:05.000Z', /^Joined .+ \(2\)$/],
  ])('tells a namesake who joined at %s apart, in as few words as will do', (at, label) => {
    const later = client('b', 'sam  SAMPLE', { accepted_at: at });
    const labels = joinedLabels(byId(later, client('a', 'Sam Sample'), all.longest));
    expect(Object.keys(labels)).toEqual(['a', 'b']);
    expect(labels.b).toMatch(label);
  });
});

describe('a client’s wait', () => {
  async function scene() {
    const made = chatScene();
    const desk = await made.deviceOf(made.therapist);
    const timeOf = (seq: number) => made.connection.messages[seq - 1].created_at;
    const waitIs = (since) => eventually(() => desk.connection().waiting_since).toBe(since);
    async function write(...bodies: string[]) {
      for (const body of bodies) {
        made.say(made.client, body);
        // Each then has a time of its own.
        await eventually(Date.now).toBeGreaterThan(
          Date.parse(timeOf(made.connection.messages.length)),
        );
      }
    }
    return { ...made, desk, timeOf, waitIs, write };
  }

  it('starts with their first message, and ends with an answer from any device', async () => {
    const { write, say, therapist, waitIs, timeOf } = await scene();
    await write('One', 'Two');
    await waitIs(timeOf(1));
    say(therapist, 'An answer');
    await waitIs(null);
  });

  it('is right when the push of the first message was lost', async () => {
    const { desk, write, waitIs, timeOf } = await scene();
    desk.network.drop('push message:new', { times: 1 });
    await write('Lost', 'Heard');
    await waitIs(timeOf(1));
  });

  it('starts again with a message that overtakes the reply to a wave-off', async () => {
    const { desk, id, write, waitIs, timeOf, connection } = await scene();
    await write('Thanks');
    desk.network.drop('push connection:updated');
    const release = desk.network.hold('waveOff', { reply: true });
    const waved = desk.engine.waveOff(id, 1);
    await eventually(() => connection.waved_off_seq).toBe(1);
    await write('One more thing');
    await eventually(() => desk.connection().last_seq).toBe(2);
    release();
    await waved;
    await waitIs(timeOf(2));
  });
});
