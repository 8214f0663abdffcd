import type { EntitlementService } from '../../src/entitlement/entitlementService';
import { RESTORE_TIMEOUT_MS, STORE_TIMEOUT_MS } from '../../src/entitlement/storeTimeout';
import { createProTestService, createTestService } from './createTestService';

function waitForChange(service: EntitlementService): Promise<void> {
  return new Promise((resolve) => service.onChange(resolve));
}

describe('purchaseProduct', () => {
  test('unlocks the purchased plan', async () => {
    const { service } = await createTestService();

    await service.purchaseProduct('pro_monthly');

    expect(await service.getEntitlement()).toMatchObject({ status: 'pro', plan: 'monthly' });
  });

  test.each(['cancelled', 'pending'] as const)('unlocks nothing when the result is %s', async (result) => {
    const { service, store } = await createTestService();
    store.purchaseResult = result;

    expect(await service.purchaseProduct('pro_yearly')).toBe(result);
    expect(await service.getEntitlement()).toMatchObject({ status: 'trial' });
  });

  test('unlocks nothing when the purchase is unverified', async () => {
    const { service, store } = await createTestService();
    store.purchaseResult = 'unverified';

    await expect(service.purchaseProduct('pro_yearly')).rejects.toMatchObject({ code: 'purchaseUnverified' });
    expect(await service.getEntitlement()).toMatchObject({ status: 'trial' });
  });

  test('is not undone by the answer to an earlier status request', async () => {
    const { service, store } = await createTestService();
    const purchase = service.purchaseProduct('pro_yearly');
    jest.spyOn(store, 'getStatus').mockReturnValue(purchase.then(() => ({ status: 'inactive' })));

    await service.refreshEntitlement();

    expect(await service.getEntitlement()).toMatchObject({ status: 'pro' });
  });
});

describe('restorePurchases', () => {
  test('finds a purchase from another device', async () => {
    const { service, store } = await createTestService();
    store.restorableProductId = 'pro_lifetime';

    expect(await service.restorePurchases()).toBe('restored');
    expect(await service.getEntitlement()).toEqual({ status: 'pro', plan: 'lifetime', expiresAt: null });
  });

  test('returns notFound when the account has no purchase', async () => {
    const { service } = await createTestService();

    expect(await service.restorePurchases()).toBe('notFound');
  });

  test('returns cancelled when the sign-in is dismissed', async () => {
    const { service, store } = await createTestService();
    store.isRestoreCancelled = true;

    expect(await service.restorePurchases()).toBe('cancelled');
  });

  test('rejects instead of returning notFound when the status is malformed', async () => {
    const { service, store } = await createTestService();
    store.setStatusPayload('inactive');

    await expect(service.restorePurchases()).rejects.toMatchObject({ code: 'storeUnavailable' });
  });
});

describe('store events', () => {
  test('the approval of a pending purchase unlocks Pro', async () => {
    const { service, store } = await createTestService();
    service.startMonitoring();

    store.activateProduct('pro_yearly');
    await waitForChange(service);

    expect(await service.getEntitlement()).toMatchObject({ status: 'pro' });
  });

  test('a refund ends Pro', async () => {
    const { service, store } = await createProTestService();
    service.startMonitoring();

    store.setStatus({ status: 'inactive' });
    await waitForChange(service);

    expect(await service.getEntitlement()).toMatchObject({ status: 'free' });
  });
});

test.each([
  null,
  { status: 'expired' },
  { status: 'active', productId: 'pro_weekly', expiresAt: null },
  { status: 'active', productId: 'pro_monthly', expiresAt: 'tomorrow' },
])('keeps the stored entitlement when an event and a refresh carry %j', async (payload) => {
  const { service, store } = await createProTestService();
  service.startMonitoring();

  store.setStatusPayload(payload);
  await service.refreshEntitlement();

  expect(await service.getEntitlement()).toMatchObject({ status: 'pro', plan: 'yearly' });
});

test('getProducts rejects when the store lists no product', async () => {
  const { service, store } = await createTestService();
  store.products = [];

  await expect(service.getProducts()).rejects.toMatchObject({ code: 'storeUnavailable' });
});

describe('an unresponsive store', () => {
  async function createUnresponsiveService(): Promise<EntitlementService> {
    const { service, store } = await createProTestService();
    store.connection = 'unresponsive';
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    return service;
  }

  afterEach(() => {
    jest.useRealTimers();
  });

  test('times out getProducts', async () => {
    const request = (await createUnresponsiveService()).getProducts();

    jest.advanceTimersByTime(STORE_TIMEOUT_MS);

    await expect(request).rejects.toMatchObject({ code: 'storeUnavailable' });
  });

  test('times out restorePurchases', async () => {
    const request = (await createUnresponsiveService()).restorePurchases();

    jest.advanceTimersByTime(RESTORE_TIMEOUT_MS);

    await expect(request).rejects.toMatchObject({ code: 'storeUnavailable' });
  });

  test('ends a refresh with the stored entitlement', async () => {
    const service = await createUnresponsiveService();
    const request = service.refreshEntitlement();

    jest.advanceTimersByTime(STORE_TIMEOUT_MS);
    await request;

    expect(await service.getEntitlement()).toMatchObject({ status: 'pro' });
  });

  test('does not time out the purchase sheet', async () => {
    const onSettled = jest.fn();
    (await createUnresponsiveService()).purchaseProduct('pro_lifetime').then(onSettled, onSettled);

    await jest.runAllTimersAsync();

    expect(onSettled).not.toHaveBeenCalled();
  });
});
