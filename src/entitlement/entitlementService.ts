import type { Database } from '../database/database';
import {
  markLegacy,
  recordDeviceTime,
  updatePurchase,
  type StoredPurchase,
} from '../database/entitlementRepository';
import type { Device } from '../ports/device';
import { AppError, getErrorCode } from '../ports/errors';
import type { Product, ProductId, PurchaseResult, Purchases } from '../ports/purchases';
import { createEmitter, type Unsubscribe } from '../ports/subscription';
import { deriveEntitlement, isPurchased, type Entitlement } from './deriveEntitlement';
import { isLegacyVersion } from './legacyVersion';
import { parseStoreStatus } from './storeStatus';
import { applyStoreTimeout, RESTORE_TIMEOUT_MS, STORE_TIMEOUT_MS } from './storeTimeout';

export type RestoreResult = 'restored' | 'notFound' | 'cancelled';

export interface EntitlementService {
  /** From the stored record and the clock; never waits for the store. The first call starts the trial. */
  getEntitlement: () => Promise<Entitlement>;
  /** Asks the store. A failure, a timeout or a malformed payload keeps the stored record. */
  refreshEntitlement: () => Promise<void>;
  /** The one gate. Rejects with `entitlementRequired` when the app is locked. */
  requireUnlocked: () => Promise<void>;
  /** Rejects with `storeUnavailable`, also when the store lists no product. */
  getProducts: () => Promise<Product[]>;
  /** Has no timeout: the purchase sheet stays open for as long as the user needs. */
  purchaseProduct: (productId: ProductId) => Promise<PurchaseResult>;
  /** Rejects when the store gave no usable answer, so `notFound` is always the store's own word. */
  restorePurchases: () => Promise<RestoreResult>;
  /** Applies store events: approvals of pending purchases, purchases on other devices, refunds. */
  startMonitoring: () => Unsubscribe;
  onChange: (listener: () => void) => Unsubscribe;
}

interface EntitlementDependencies {
  database: Database;
  purchases: Purchases;
  device: Pick<Device, 'getCurrentTime'>;
}

export function createEntitlementService(dependencies: EntitlementDependencies): EntitlementService {
  const { database, purchases, device } = dependencies;
  const changeEmitter = createEmitter();
  // Counts purchases and store events, each of which supersedes a status request in flight.
  let statusRevision = 0;

  async function getEntitlement(): Promise<Entitlement> {
    const deviceTime = device.getCurrentTime();
    return deriveEntitlement(await recordDeviceTime(database, deviceTime), deviceTime);
  }

  async function savePurchase(purchase: StoredPurchase): Promise<void> {
    await recordDeviceTime(database, device.getCurrentTime());
    await updatePurchase(database, purchase);
    changeEmitter.emit();
  }

  async function checkStatus(): Promise<void> {
    const requestRevision = statusRevision;
    const payload = await applyStoreTimeout(purchases.getStatus(), STORE_TIMEOUT_MS);
    if (requestRevision === statusRevision) await savePurchase(parseStoreStatus(payload));
  }

  async function checkReceipt(): Promise<void> {
    const originalAppVersion = await applyStoreTimeout(purchases.getOriginalAppVersion(), STORE_TIMEOUT_MS);
    if (!isLegacyVersion(originalAppVersion)) return;
    await recordDeviceTime(database, device.getCurrentTime());
    await markLegacy(database);
    changeEmitter.emit();
  }

  /** The two checks are independent: one that fails does not discard the other's answer. */
  function checkStore(): Promise<PromiseSettledResult<void>[]> {
    return Promise.allSettled([checkStatus(), checkReceipt()]);
  }

  async function refreshEntitlement(): Promise<void> {
    await checkStore();
    // Without an answer the status can still have changed, because time has passed.
    changeEmitter.emit();
  }

  async function requireUnlocked(): Promise<void> {
    const storedEntitlement = await getEntitlement();
    if (storedEntitlement.status !== 'free') return;
    // A subscriber who has not opened the app for a week gets the store's answer before a refusal.
    if (storedEntitlement.isGraceExpired) {
      await refreshEntitlement();
      if (isPurchased(await getEntitlement())) return;
    }
    throw new AppError('entitlementRequired', 'status=free: expected trial, pro or legacy');
  }

  async function getProducts(): Promise<Product[]> {
    const products = await applyStoreTimeout(purchases.getProducts(), STORE_TIMEOUT_MS);
    if (products.length === 0) throw new AppError('storeUnavailable', 'getProducts returned 0 products');
    return products;
  }

  async function purchaseProduct(productId: ProductId): Promise<PurchaseResult> {
    const result = await purchases.purchaseProduct(productId);
    if (result === 'purchased') {
      // The verified result unlocks at once; the next status check adds `expiresAt`.
      statusRevision += 1;
      await savePurchase({ productId, expiresAt: null });
    }
    return result;
  }

  async function restorePurchases(): Promise<RestoreResult> {
    try {
      await applyStoreTimeout(purchases.restorePurchases(), RESTORE_TIMEOUT_MS);
    } catch (error) {
      if (getErrorCode(error) === 'cancelled') return 'cancelled';
      throw error;
    }
    const checkResults = await checkStore();
    if (isPurchased(await getEntitlement())) return 'restored';

    const failedCheck = checkResults.find((result) => result.status === 'rejected');
    if (failedCheck === undefined) return 'notFound';
    throw new AppError('storeUnavailable', `check after restore failed: ${String(failedCheck.reason)}`);
  }

  async function applyStatusEvent(payload: unknown): Promise<void> {
    const purchase = parseStoreStatus(payload);
    statusRevision += 1;
    await savePurchase(purchase);
  }

  function startMonitoring(): Unsubscribe {
    return purchases.onStatusChange((payload) => {
      // An event that cannot be parsed or saved leaves the stored record for the next refresh.
      applyStatusEvent(payload).catch(() => undefined);
    });
  }

  return {
    getEntitlement,
    refreshEntitlement,
    requireUnlocked,
    getProducts,
    purchaseProduct,
    restorePurchases,
    startMonitoring,
    onChange: changeEmitter.subscribe,
  };
}
