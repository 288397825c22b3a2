import type { Page } from '@playwright/test';

import { expect, expectAccessible, screenshot, test } from './support';
import { composer } from './support/chat';
import { button, press, tab } from './support/controls';

const DAY_MS = 86_400_000;

/** The page then hears of a change only by asking. */
const withoutPushes = (page: Page) => page.routeWebSocket(/socket\.io/, () => {});

/** The server acts on the next such call, and its reply never arrives. */
async function loseReply(page: Page, method: string, url: RegExp) {
  let isLost = false;
  await page.context().route(url, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

test('a client in Texas finds a therapist, is declined with a reason, and connects with another', async ({
  people,
  open,
}) => {
  const client = await people.client();
  const first = await people.therapist({ licensed_in: ['US-TX'] });
  const second = await people.therapist({ name: 'Robin Sample', licensed_in: ['US-TX'] });
  await people.therapist({ name: 'Kim Elsewhere', licensed_in: ['IE'] });
  await people.therapist({ name: 'Jo Full', licensed_in: ['US-TX'], accepting: false });
  const { page: phone } = await open(client);
  const { page: desk } = await open(first);

  await phone.getByRole('searchbox').fill('texas');
  await press(phone, 'Licensed in Texas');
  await expect(phone.getByText('Kim Elsewhere')).toBeHidden();
  await press(phone, /Alex Example/, 'Connect');
  const form = phone.getByRole('dialog');
  await expect(form).toContainText('Sam Sample');
  const sharing = form.getByRole('switch', { name: /Share that I’m in Texas/ });
  await expect(sharing).not.toBeChecked();
  await sharing.click();
  await form.getByRole('textbox').fill('Work keeps me awake.');
  await expectAccessible(phone);
  await screenshot(phone, 'request-form');
  await press(phone, 'Send request', 'Back');

  await expect(desk.getByRole('group', { name: /Sam Sample/ })).toContainText('In Texas');
  await expect(desk.getByText('outside the regions')).toBeHidden();
  await press(desk, 'Decline');
  await desk.getByRole('checkbox', { name: 'No room' }).click();
  await desk.getByRole('textbox', { name: /^Referral/ }).fill('The clinic on Sample Street');
  await expectAccessible(desk);
  await screenshot(desk, 'decline-form');
  await press(desk, 'Decline request');

  await tab(phone, 'Chat, 1 new').click();
  await expect(phone.getByText('I don’t have room for a new client')).toBeVisible();
  await expect(phone.getByText('The clinic on Sample Street')).toBeVisible();
  await expect(phone.getByRole('heading', { name: 'Others who may fit' })).toBeVisible();
  await expect(button(phone, /Robin Sample/)).toBeVisible();
  await expect(button(phone, /Alex Example|Kim Elsewhere|Jo Full/)).toHaveCount(0);
  await expectAccessible(phone);
  await screenshot(phone, 'declined');

  await press(phone, /Robin Sample/, 'Connect', 'Send request', 'Back');
  await expect(phone.getByText('Waiting for an answer')).toBeVisible();
  const [request] = (await second.api.listConnections({ query: {} })).items;
  expect(request).toMatchObject({ region: null, request_message: null });
  await second.api.changeConnection({ params: { id: request.id }, body: { status: 'active' } });
  await expect(composer(phone)).toBeEditable();
});

test('both sides are warned of a region outside the therapist’s licences', async ({
  people,
  open,
}) => {
  const [client, therapist] = [await people.client(), await people.therapist()];
  const { page: phone } = await open(client, { path: `/app/therapists/${therapist.id}` });
  await press(phone, 'Connect', /^Add where you are/);
  await phone.getByRole('dialog').getByRole('searchbox').fill('ireland');
  await phone.getByRole('radio', { name: 'Ireland', exact: true }).click();
  await expect(phone.getByText('They don’t list a licence for Ireland')).toBeVisible();
  await press(phone, 'Send request');

  const { page: desk } = await open(therapist);
  const card = desk.getByRole('group', { name: /Sam Sample/ });
  await expect(card).toContainText(/In Ireland.*outside the regions you are licensed in/);
  await screenshot(desk, 'request-outside');
});

test('after three days the client is told, and can cancel and choose again', async ({
  people,
  open,
}) => {
  const [client, therapist] = [await people.client(), await people.therapist()];
  await people.therapist({ name: 'Robin Sample' });
  await people.request(client, therapist, 'Work keeps me awake.');
  const { page } = await open(client, { path: null });
  await page.clock.setSystemTime(Date.now() + 2.9 * DAY_MS);
  await page.goto('/app/chat');
  await expect(page.getByText('Sent 2 days ago')).toBeVisible();
  await expect(page.getByText('more than three days')).toBeHidden();

  await page.clock.setSystemTime(Date.now() + 3.1 * DAY_MS);
  await page.reload();
  const overdue = page.getByText('more than three days');
  const invitation = page.getByText('Connect with a therapist to start chatting');
  expect((await overdue.boundingBox()).y).toBeLessThan((await invitation.boundingBox()).y);
  await screenshot(page, 'overdue');
  await press(page, 'Cancel and choose again', 'Cancel request');
  await expect(button(page, /Robin Sample/)).toBeVisible();
});

for (const path of ['/app/chat', '/app/settings']) {
  test(`cancelling a request that was accepted unheard ends nothing, in ${path}`, async ({
    people,
    open,
  }) => {
    const [client, therapist] = [await people.client(), await people.therapist()];
    const params = { id: (await people.request(client, therapist)).id };
    const { page } = await open(client, { path: null });
    await withoutPushes(page);
    await page.goto(path);
    await press(page, 'Cancel request');
    await therapist.api.changeConnection({ params, body: { status: 'active' } });
    await press(page, 'Cancel request');

    await expect(page.getByRole('dialog')).toContainText('Your request was accepted');
    expect((await client.api.getConnection({ params })).status).toBe('active');
    await press(page, 'OK');
    await expect(page.getByRole('dialog')).toBeHidden();
  });
}

test('after a lost reply, trying again calls no request an error and files no report twice', async ({
  people,
  open,
  server,
}) => {
  const [client, therapist] = [await people.client(), await people.therapist()];
  const { page } = await open(client, { path: null });
  await withoutPushes(page);
  await loseReply(page, 'POST', /\/connections$/);
  await loseReply(page, 'POST', /\/report$/);
  await page.goto(`/app/therapists/${therapist.id}`);
  await press(page, 'Connect');
  await page.getByRole('textbox', { name: /^Message/ }).fill('Work keeps me awake. ');
  await press(page, 'Send request', 'Try again');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Request pending')).toBeDisabled();

  await page.goto('/app/chat');
  await press(page, 'More options', 'Report');
  await page.getByRole('textbox', { name: 'What happened?' }).fill('They asked me for money.');
  await press(page, 'Send report', 'Try again');
  await expect(page.getByText('Report sent')).toBeVisible();
  expect(await server.operator('reports')).toContain('1 open report');
});

test('the sender of a cancelled request is reported and blocked, which outlasts their account', async ({
  people,
  open,
  server,
}) => {
  const [client, therapist] = [await people.client(), await people.therapist()];
  const { id } = await people.request(client, therapist, 'Something unpleasant');
  await client.api.changeConnection({ params: { id }, body: { status: 'ended' } });
  const { page } = await open(therapist);
  await press(page, 'Closed requests');
  await expect(page.getByRole('group', { name: 'Sam Sample' })).toContainText('unpleasant');
  await press(page, 'More options', 'Report');
  await page.getByRole('textbox', { name: 'What happened?' }).fill('Abuse');
  await press(page, 'Send report', 'Done', 'More options', 'Block', 'Block');
  await expect(page.getByText(/^Cancelled .* Blocked$/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'closed-requests');

  await client.api.deleteMe();
  const rejoined = await people.client({ name: 'New Name', email: client.email });
  await expect(people.request(rejoined, therapist)).rejects.toThrow('not taking new clients');
  expect(await server.operator('reports')).toContain(client.email);

  await press(page, 'Back', 'Settings', 'Blocked people');
  await expect(button(page, 'Unblock Deleted user')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'blocked');
  await press(page, 'Unblock Deleted user', 'Unblock');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await people.request(rejoined, therapist);

  await page.goto('/privacy');
  await expect(page.getByText(/blocked you.*scrambled form of your email address/)).toBeVisible();
});

test('a blocked therapist’s profile offers no Connect, until they are unblocked in Settings', async ({
  people,
  open,
}) => {
  const [client, therapist] = [await people.client(), await people.therapist()];
  const { id } = await people.request(client, therapist);
  await client.api.blockPeer({ params: { id } });
  const { page } = await open(client, { path: '/app/chat' });
  await press(page, 'More options', 'View profile');
  await expect(page.getByText('You blocked this therapist.')).toBeVisible();
  await expect(button(page, 'Connect')).toHaveCount(0);

  await press(page, 'Back', 'Settings', 'Blocked people', 'Unblock Alex Example', 'Unblock');
  await press(page, 'Back', 'Closed requests', 'More options', 'View profile');
  await expect(button(page, 'Connect')).toBeEnabled();
});

test('a client is told in the thread that their therapist is no longer verified', async ({
  people,
  open,
  server,
}) => {
  const { client, therapist } = await people.pair();
  const { page } = await open(client, { path: '/app/chat' });
  await expect(composer(page)).toBeEditable();
  const printed = await server.operator('reject', therapist.email, 'The licence has lapsed.');
  await expect(page.getByText('could not verify Alex Example’s credentials')).toBeVisible();
  expect(printed).toMatch(/1 chat goes on.*suspend/);
  await screenshot(page, 'rejected');

  await therapist.api.resubmit();
  await expect(page.getByText('are being checked again')).toBeVisible();
  await server.operator('verify', therapist.email);
  await expect(page.getByText('credentials')).toBeHidden();
});

test('a therapist’s closing note reaches the client, with others who fit', async ({
  people,
  open,
}) => {
  const { client, therapist, connection } = await people.pair();
  await people.therapist({ name: 'Robin Sample' });
  const { page: phone } = await open(client, { path: '/app/chat' });
  const { page: desk } = await open(therapist, { path: `/app/conversations/${connection.id}` });
  await expect(composer(phone)).toBeEditable();
  await press(desk, 'More options', 'End connection');
  const note = desk.getByRole('textbox', { name: /^Closing note/ });
  await note.fill('x'.repeat(1001));
  await press(desk, 'End connection');
  await expect(desk.getByRole('alert')).toHaveText('Use 1,000 characters or fewer.');
  await note.fill('You have come a long way.');
  await press(desk, 'Stay connected', 'More options', 'End connection');
  await expect(note).toHaveValue('You have come a long way.');
  await press(desk, 'End connection');

  for (const visit of [async () => {}, () => phone.reload()]) {
    await visit();
    await expect(button(phone, /Robin Sample/)).toBeVisible();
    await expect(phone.getByText('You have come a long way.', { exact: true })).toBeInViewport();
    await expect(tab(phone, 'Chat')).toBeVisible();
  }
});

test('a client’s badge for a past conversation is explained in the present one', async ({
  people,
  open,
}) => {
  const { client, therapist, connection } = await people.pair();
  await people.say(therapist, connection, 'One last thing');
  await therapist.api.changeConnection({ params: connection, body: { status: 'ended' } });
  await people.connect(client, await people.therapist({ name: 'Robin Sample' }));
  const { page } = await open(client, { path: '/app/chat' });
  await expect(tab(page, 'Chat, 1 new')).toBeVisible();
  const row = button(page, /^Alex Example, 1 unread.*One last thing/);
  await expect(row).toBeInViewport();
  await screenshot(page, 'past-unread');
  await row.click();
  await expect(page.getByTestId('message')).toContainText('One last thing');
  await press(page, 'Back');
  await expect(tab(page, 'Chat')).toBeVisible();
  await expect(row).toBeHidden();
});
