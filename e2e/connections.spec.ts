import { expect, expectAccessible, test } from './support';
import { bubble, composer, sendMessage } from './support/chat';
import { button, press, tab } from './support/controls';

const INVITATION = 'Connect with a therapist to start chatting';

test('Acceptance check 3: a request is pending for the client, and appears live for the therapist', async ({
  people,
  open,
}) => {
  const [client, therapist] = await Promise.all([people.client(), people.therapist()]);
  const { page: desk } = await open(therapist);
  await expect(desk.getByText('No requests waiting')).toBeVisible();

  const { page: phone } = await open(client, { path: '/app/chat' });
  await expect(phone.getByText(INVITATION)).toBeVisible();
  await expectAccessible(phone);
  await press(phone, 'Find a therapist');
  await phone.getByRole('button', { name: /Alex Example/ }).click();
  await press(phone, 'Connect');
  await phone.getByRole('textbox', { name: /^Message/ }).fill('Work keeps me awake.');
  await press(phone, 'Send request');

  await expect(button(phone, 'Request pending')).toBeDisabled();
  const request = desk.getByRole('group', { name: 'Request from Sam Sample' });
  await expect(request).toContainText('Work keeps me awake.');
  await expect(tab(desk, 'Requests, 1 new')).toBeVisible();
  await expectAccessible(desk);
});

test('Acceptance check 4: accepting opens an empty thread for the client', async ({
  people,
  open,
}) => {
  const [client, therapist] = await Promise.all([
    people.client(),
    people.therapist({ reply_time: 'day', away_note: 'Back on Monday' }),
  ]);
  await people.request(client, therapist, 'Work keeps me awake.');
  const { page: phone } = await open(client, { path: '/app/chat' });
  await expect(phone.getByText('Sent just now')).toBeVisible();
  await expectAccessible(phone);

  const { page: desk } = await open(therapist, { path: null });
  const seen = desk.waitForResponse(/\/seen$/);
  await desk.goto('/');
  await seen;
  const answerSeen = phone.waitForResponse(/\/seen$/);
  await press(desk, 'Accept');

  await expect(composer(phone)).toBeEditable();
  await expect(phone.getByTestId('message')).toHaveCount(0);
  await expect(phone.getByText('Usually replies within a day')).toBeVisible();
  await expect(phone.getByText('Away note: Back on Monday')).toBeVisible();
  await expect(phone.getByText('Chat is not for emergencies.')).toBeVisible();
  await answerSeen;

  await press(desk, 'Open chat');
  await expect(desk.getByTestId('messages')).toContainText('Work keeps me awake.');
  await expect(composer(desk)).toBeEditable();
});

test('Acceptance check 7: ending disables both composers, keeps the history and frees the client', async ({
  people,
  open,
}) => {
  const { client, therapist, connection } = await people.pair();
  await people.therapist({ name: 'Robin Sample' });
  await people.say(therapist, connection, 'Take care');
  const { page: desk } = await open(therapist, { path: `/app/conversations/${connection.id}` });
  const { page: phone } = await open(client, { path: '/app/chat' });
  await expect(composer(desk)).toBeEditable();

  await press(phone, 'Settings');
  await expect(phone.getByRole('button', { name: /Connected/ })).toContainText('Alex Example');
  await expectAccessible(phone);
  await press(phone, 'End connection');
  await phone.getByRole('dialog').getByRole('button', { name: 'End connection' }).click();
  await expect(phone.getByText('Not connected')).toBeVisible();
  await press(phone, 'Back');

  for (const page of [phone, desk]) {
    await expect(composer(page)).not.toBeEditable();
    await expect(bubble(page, 'Take care')).toBeVisible();
  }
  await expectAccessible(phone);

  await expect(phone.getByText(INVITATION)).toBeVisible();
  await press(phone, 'Find a therapist');
  await phone.getByRole('button', { name: /Robin Sample/ }).click();
  await press(phone, 'Connect', 'Send request');
  await expect(button(phone, 'Request pending')).toBeVisible();

  await phone.goto('/app/chat');
  await phone.getByRole('button', { name: /^Alex Example/ }).click();
  await expect(bubble(phone, 'Take care')).toBeVisible();
  await desk.goto('/app/clients');
  await desk.getByRole('button', { name: /Past conversations/ }).click();
  await expect(desk.getByRole('button', { name: /^Sam Sample.*Take care/ })).toBeVisible();
  await expectAccessible(desk);
});

test('cancelling, declining and the therapist’s ending are each seen live', async ({
  people,
  open,
}) => {
  const [client, therapist] = await Promise.all([people.client(), people.therapist()]);
  const { page: desk } = await open(therapist);
  const { page: phone } = await open(client, { path: '/app/chat' });

  await people.request(client, therapist);
  await expect(desk.getByText('No message')).toBeVisible();
  await press(phone, 'Cancel request');
  await phone.getByRole('dialog').getByRole('button', { name: 'Cancel request' }).click();
  await expect(phone.getByText('You cancelled your request')).toBeVisible();
  await expect(desk.getByText('No requests waiting')).toBeVisible();

  await people.request(client, therapist);
  await press(desk, 'Decline', 'Decline request');
  await expect(phone.getByText('Alex Example isn’t able to take you on.')).toBeVisible();
  await expect(phone.getByText(INVITATION)).toBeVisible();

  await people.request(client, therapist);
  await press(desk, 'Accept', 'Open chat');
  await composer(phone).fill('I was still writing');
  await press(desk, 'More options');
  await expectAccessible(desk);
  await press(desk, 'End connection', 'End connection');
  await expect(phone.getByText('Your connection with Alex Example has ended.')).toBeVisible();
  await expect(composer(phone)).not.toBeEditable();
  await expect(composer(phone)).toHaveValue('I was still writing');
  await expect(button(phone, 'Copy')).toBeVisible();
});

test('while a therapist is under review again, both sides see why a request waits', async ({
  people,
  open,
  server,
}) => {
  const [client, therapist] = await Promise.all([people.client(), people.therapist()]);
  await people.request(client, therapist);
  await therapist.api.updateMe({ body: { therapist: { title: 'Counsellor' } } });
  const { page: phone } = await open(client, { path: '/app/chat' });
  const { page: desk } = await open(therapist, { path: '/app/requests' });
  await expect(phone.getByText('so they can’t accept yet')).toBeVisible();
  await expect(desk.getByText('once your profile is verified again')).toBeVisible();
  await expect(button(desk, 'Accept')).toBeDisabled();

  await server.operator('verify', therapist.email);
  await press(desk, 'Accept');
  await expect(composer(phone)).toBeEditable();
});

test('a client opens an unlisted therapist’s profile, reports, blocks and unblocks', async ({
  people,
  open,
  server,
}) => {
  const { client, therapist, connection } = await people.pair();
  await therapist.api.updateMe({ body: { therapist: { specialties: [] } } });
  const { page: desk } = await open(therapist, { path: `/app/conversations/${connection.id}` });
  const { page: phone } = await open(client, { path: '/app/chat' });
  await sendMessage(phone, 'Hello');
  await press(phone, 'More options', 'View profile');
  await expect(phone.getByText('Practical and collaborative.')).toBeVisible();

  await press(phone, 'Back', 'More options', 'Report', 'Send report');
  await expect(phone.getByRole('alert')).toHaveText('Say what happened.');
  await expectAccessible(phone);
  await phone.getByRole('textbox', { name: 'What happened?' }).fill('They asked me for money.');
  await press(phone, 'Send report', 'Done');
  expect(await server.operator('reports')).toContain('They asked me for money.');

  await press(phone, 'More options', 'Block', 'Block');
  await expect(phone.getByText('You blocked Alex Example.')).toBeVisible();
  await expect(composer(desk)).not.toBeEditable();
  await expect(desk.getByText(/block/i)).toHaveCount(0);
  await press(phone, 'More options', 'Unblock', 'Unblock');
  await expect(phone.getByText('You blocked Alex Example.')).toBeHidden();
});
