import { buildDevAppOrigin, LOOPBACK_HOST } from '@freguesia/dev/devSettings';
import type { PreviewOptions } from '@freguesia/dev/preview/previewWindow';
import { getAdminServices } from '@freguesia/dev/testing/adminServices';
import type { Page } from '@playwright/test';

export interface OpenAppOptions {
  /** The route to open, with its query. */
  path?: string;
  /** Configures the stand-ins for the phone's contacts, permissions and the like. */
  previewOptions?: PreviewOptions;
}

/** Opens the app in `page` with a custom token for `accountId`, which skips the sign-in screens. */
export async function openSignedIn(
  page: Page,
  accountId: string,
  { path = '/', previewOptions }: OpenAppOptions = {},
): Promise<void> {
  if (previewOptions) await page.addInitScript((options) => (window.previewOptions = options), previewOptions);

  const url = new URL(path, buildDevAppOrigin(LOOPBACK_HOST));
  url.searchParams.set('signInToken', await getAdminServices().auth.createCustomToken(accountId));
  await page.goto(url.href);
  // The dev entry removes the token from the URL once it has signed in.
  await page.waitForURL((currentUrl) => !currentUrl.searchParams.has('signInToken'));
}
