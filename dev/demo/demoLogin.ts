/** The demo reseller. Her sign-in code arrives in the local inbox. */
export const DEMO_LOGIN = {
  accountId: 'demo-marcia',
  email: 'marcia@example.com',
  displayName: 'Márcia Lopes',
  storeSlug: 'marcia',
} as const;
