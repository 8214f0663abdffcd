import payloads from '../../modules/photo-backup/ios/Tests/payloads.json';
import { createNativeError, createNativeEvent, stubMethod } from '../../test/native/nativeStubs';
import { parseStoreStatus } from '../entitlement/storeStatus';
import { createPurchases } from './purchases';

function setUpPurchases() {
  const statusChange = createNativeEvent<object>();
  const nativePurchases = {
    getProducts: stubMethod(payloads.products),
    purchaseProduct: stubMethod(),
    restorePurchases: stubMethod(),
    getStatus: stubMethod(),
    getOriginalAppVersion: stubMethod(null),
    openSubscriptionManagement: stubMethod(),
    onStatusChange: statusChange.subscribe,
  };
  return { purchases: createPurchases(nativePurchases), nativePurchases, statusChange };
}

test('returns the products with the prices of the store', async () => {
  expect(await setUpPurchases().purchases.getProducts()).toEqual(payloads.products);
});

test.each(payloads.purchaseResults)('returns the purchase result %s', async (result) => {
  const { purchases, nativePurchases } = setUpPurchases();
  nativePurchases.purchaseProduct.mockResolvedValue(result);

  expect(await purchases.purchaseProduct('pro_yearly')).toBe(result);
  expect(nativePurchases.purchaseProduct).toHaveBeenCalledWith('pro_yearly');
});

test('rejects a restore whose sign-in the user dismissed with cancelled', async () => {
  const { purchases, nativePurchases } = setUpPurchases();
  nativePurchases.restorePurchases.mockRejectedValue(createNativeError('cancelled', 'userCancelled'));

  await expect(purchases.restorePurchases()).rejects.toMatchObject({ name: 'AppError', code: 'cancelled' });
});

test.each([payloads.subscriptionStatus, payloads.lifetimeStatus, payloads.inactiveStatus])(
  'returns the status %j in a form that the entitlement schema accepts',
  async (status) => {
    const { purchases, nativePurchases } = setUpPurchases();
    nativePurchases.getStatus.mockResolvedValue(status);

    const payload = await purchases.getStatus();

    expect(payload).toEqual(status);
    expect(() => parseStoreStatus(payload)).not.toThrow();
  },
);

test('returns no original app version in the sandbox', async () => {
  expect(await setUpPurchases().purchases.getOriginalAppVersion()).toBeNull();
});

test('reports a status change', () => {
  const { purchases, statusChange } = setUpPurchases();
  const listener = jest.fn();
  purchases.onStatusChange(listener);

  statusChange.emit(payloads.lifetimeStatus);

  expect(listener).toHaveBeenCalledWith(payloads.lifetimeStatus);
});
