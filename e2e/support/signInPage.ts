import { waitForSignInCode } from '@freguesia/dev/inbox/inboxClient';
import type { Page } from '@playwright/test';

/** Signs in from the sign-in screen, with the first code that the inbox receives for `email`. */
export async function signInWithEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Seu e-mail' }).fill(email);
  await page.getByRole('button', { name: 'Receber código' }).click();
  await page.getByRole('textbox', { name: 'Código de 6 dígitos' }).fill(await waitForSignInCode(email));
}
