import { expect, signIn, test } from './support';

test('from two sign-ups to a read tick, with nothing but the screens and the operator’s command', async ({
  open,
  server,
}) => {
  const [{ page: therapist }, { page: client }] = await Promise.all([open(), open()]);

  await signIn(therapist, server, 'alex@example.org', { role: 'therapist', name: 'Alex Example' });
  await therapist.getByLabel('Title').fill('Counsellor');
  await therapist.getByLabel('Credentials').fill('Sample licence 1234');
  await therapist.getByLabel('Licence region').fill('Ontario');
  await therapist.getByRole('button', { name: /^Specialties/ }).click();
  await therapist.getByRole('checkbox', { name: 'Sleep' }).click();
  await therapist.getByRole('button', { name: 'Done' }).click();
  await therapist.getByRole('button', { name: 'Save' }).click();
  await expect(therapist.getByText('Your credentials are waiting for review.')).toBeVisible();

  expect(await server.operator('pending')).toContain('Sample licence 1234');
  await server.operator('verify', 'alex@example.org');
  await server.mailbox.next('alex@example.org', /verified/);

  await signIn(client, server, 'sam@example.org', { role: 'client', name: 'Sam' });
  await client.getByRole('button', { name: /Alex Example/ }).click();
  await client.getByRole('button', { name: 'Connect', exact: true }).click();
  await client.getByRole('button', { name: 'Send request' }).click();
  await expect(client.getByRole('button', { name: 'Request pending' })).toBeVisible();
  await client.getByRole('button', { name: 'Back' }).click();
  await client.getByRole('tab', { name: 'Chat' }).click();

  await expect(therapist.getByText('Clients can see you in Find.')).toBeVisible();
  await therapist.getByRole('tab', { name: 'Requests' }).click();
  await therapist.getByRole('button', { name: 'Accept' }).click();

  await client.getByRole('textbox', { name: 'Message' }).fill('Hello');
  await client.keyboard.press('Enter');
  await expect(client.getByRole('img', { name: 'Sent' })).toBeVisible();

  await therapist.getByRole('tab', { name: 'Clients' }).click();
  await therapist.getByRole('button', { name: /Sam/ }).click();
  await expect(client.getByRole('img', { name: 'Read' })).toBeVisible();
});
