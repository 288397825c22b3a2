import type { Page } from '@playwright/test';
import type { Role } from '@therapist-finder/contract';

import type { Server } from './server';

const ROLE_CHOICES: Record<Role, string> = {
  client: 'I’m looking for support',
  therapist: 'I’m a therapist',
};

/** Signs in from Welcome, with the code from the email. A new address also needs `newAccount`. */
export async function signIn(
  page: Page,
  server: Server,
  email: string,
  newAccount?: { role: Role; name: string },
) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  const code = await server.mailbox.code(email.trim().toLowerCase());
  // The last digit submits it.
  await page.getByRole('textbox', { name: 'Code' }).fill(code);

  if (newAccount) {
    await page.getByRole('radio', { name: ROLE_CHOICES[newAccount.role] }).click();
    await page.getByRole('textbox', { name: 'Your name' }).fill(newAccount.name);
    await page.getByRole('button', { name: 'Create account' }).click();
  }
  await page.getByRole('tablist').waitFor();
}
