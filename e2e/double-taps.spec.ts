import { doubleTap, expect, test } from './support';

const button = (within, name) => within.getByRole('button', { name, exact: true });
const requests = (page) => page.getByRole('group', { name: /^Request from/ });

async function withRequests({ people, open }, count) {
  const therapist = await people.therapist();
  for (let index = 0; index < count; index++) {
    await people.request(await people.client({ name: `Sample ${index}` }), therapist);
  }
  const { page } = await open(therapist);
  await expect(requests(page).first()).toBeVisible();
  const answers = [];
  page.on('request', (request) => {
    if (request.method() === 'PATCH') answers.push(request.postDataJSON().status);
  });
  /** A later request's reply shows that whatever the taps sent has been sent. */
  const sent = () => page.evaluate(() => fetch('/health')).then(() => answers);
  return { page, sent };
}

const underFinger = (page) => page.locator('button:hover');

test('a double tap on Accept does not accept the next person', async ({ people, open }) => {
  const { page, sent } = await withRequests({ people, open }, 3);
  await button(requests(page).first(), 'Accept').click();
  await expect(requests(page)).toHaveCount(2);

  await doubleTap(button(requests(page).first(), 'Accept'), async () => {
    await expect(requests(page)).toHaveCount(1);
    await expect(underFinger(page)).toHaveText('Accept');
  });

  expect(await sent()).toEqual(['active', 'active']);
  await expect(requests(page)).toHaveCount(1);
});

test('a double tap on Decline request leaves the cards behind the sheet alone', async ({
  people,
  open,
}) => {
  const { page, sent } = await withRequests({ people, open }, 8);
  await button(requests(page).first(), 'Decline').click();
  const confirm = button(page, 'Decline request');
  const { y, width, height } = await confirm.boundingBox();
  const finger = { x: width - 60, y: height / 2 };

  await doubleTap(
    confirm,
    async () => {
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(page.getByText('7 waiting')).toBeVisible();
      // Scrolls a card's Accept to where the sheet's button was.
      const accept = await button(requests(page).nth(4), 'Accept').boundingBox();
      await page.mouse.wheel(0, accept.y + accept.height / 2 - y - finger.y);
      await expect(underFinger(page)).toHaveText('Accept');
    },
    finger,
  );

  expect(await sent()).toEqual(['declined']);
});

test('a double tap on Block does not answer its own question', async ({ people, open }) => {
  const { client, connection } = await people.pair();
  const { page } = await open(client, { path: '/app/chat' });
  await button(page, 'More options').click();
  const question = page.getByRole('heading', { name: 'Block Alex Example?' });

  await doubleTap(button(page, 'Block'), () => expect(question).toBeVisible());

  await page.evaluate(() => fetch('/health'));
  await expect(question).toBeVisible();
  expect(await client.api.getConnection({ params: { id: connection.id } })).toMatchObject({
    status: 'active',
    blocked: false,
  });
});

test('a double tap that opens a sheet does not close it again', async ({ people, open }) => {
  const { client } = await people.pair();
  const { page } = await open(client, { path: '/app/chat' });

  await doubleTap(button(page, 'More options'), () => expect(button(page, 'Block')).toBeVisible());

  await button(page, 'Block').click();
  await page.mouse.click(200, 60);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
