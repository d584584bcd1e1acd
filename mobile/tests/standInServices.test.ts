import { createStandInServices } from '@freguesia/dev/standIns/standInServices';
import { CodedError } from '@freguesia/domain/codedError';

test('callFunction suggests a product that is in the demo store', async () => {
  const { services, controls } = createStandInServices();
  const [customer] = controls.server.listDocuments(controls.accountId, 'customers');

  const { productRef } = await services.callFunction('assist', { kind: 'suggestion', customerId: customer.id });

  expect(controls.server.readDocument(controls.accountId, 'storeItems', productRef).inStore).toBe(true);
});

test('callFunction rejects with the error given to setFunctionReply', async () => {
  const { services, controls } = createStandInServices();
  const error = new CodedError('assistantFailed', 'injected failure');

  controls.setFunctionReply('assist', error);

  await expect(services.callFunction('assist', { kind: 'weekly' })).rejects.toBe(error);
});

test('callFunction rejects with unreachable while offline', async () => {
  const { services, controls } = createStandInServices();

  controls.setOnline(false);

  await expect(services.callFunction('enableAssistant', {})).rejects.toMatchObject({ errorCode: 'unreachable' });
});

test('createAccount writes the account of the newUser scenario', async () => {
  const { services, controls } = createStandInServices({ scenario: 'newUser' });

  await services.callFunction('createAccount', { displayName: 'Ana', storeSlug: 'ana' });

  expect(controls.server.listDocuments(controls.accountId, 'account')).toMatchObject([
    { storeSlug: 'ana', onboardingCompleted: false },
  ]);
});

test('auth reports a sign-out', async () => {
  const { services } = createStandInServices();
  const listener = jest.fn();
  services.auth.subscribe(listener);

  await services.auth.signOut();

  expect(listener).toHaveBeenLastCalledWith(null);
});

test('pressNotification before a subscription is delivered to the first subscriber', () => {
  const { services, controls } = createStandInServices();
  const listener = jest.fn();
  controls.pressNotification('/debtors');

  services.notifications.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([['/debtors']]);
});
