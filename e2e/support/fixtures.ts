import type { AccountData } from '@freguesia/dev/demo/accountData';
import { seedAccount, type SeededAccount } from '@freguesia/dev/testing/seedAccount';
import { test as baseTest, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { openSignedIn, type OpenAppOptions } from './appSession';

interface Fixtures {
  /** The uncaught errors of every page in the test. The test fails unless it ends empty. */
  pageErrors: string[];
  /** Seeds `accountData` as a new account, and opens the app in `page`, signed in to it. */
  openApp(accountData: AccountData, options?: OpenAppOptions): Promise<SeededAccount>;
  /** Returns a page with its own storage and network state, for a shopper or a second phone. */
  createPage(options?: BrowserContextOptions): Promise<Page>;
}

function recordPageErrors(context: BrowserContext, pageErrors: string[]): void {
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack || String(webError.error())));
}

export const test = baseTest.extend<Fixtures>({
  pageErrors: [
    async ({ context }, provide) => {
      const pageErrors: string[] = [];
      recordPageErrors(context, pageErrors);
      await provide(pageErrors);
      expect(pageErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],

  openApp: async ({ page }, provide) => {
    await provide(async (accountData, options) => {
      const account = await seedAccount(accountData);
      await openSignedIn(page, account.accountId, options);
      return account;
    });
  },

  createPage: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      recordPageErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
