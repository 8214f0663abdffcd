import type { Device } from '../../src/ports/device';
import { AppError } from '../../src/ports/errors';
import type { Product, ProductId, PurchaseResult, Purchases, StoreStatus } from '../../src/ports/purchases';
import { createEmitter, type Unsubscribe } from '../../src/ports/subscription';
import { createUnsettledPromise } from './deferred';
import { DAY_MS } from './fakeDevice';
import type { FakePlatform } from './platform';

const DURATIONS_MS: Record<ProductId, number | null> = {
  pro_monthly: 30 * DAY_MS,
  pro_yearly: 365 * DAY_MS,
  pro_lifetime: null,
};

export class FakePurchases implements Purchases {
  products: Product[] = [
    { id: 'pro_monthly', displayPrice: '$1.99', price: 1.99, currencyCode: 'USD' },
    { id: 'pro_yearly', displayPrice: '$9.99', price: 9.99, currencyCode: 'USD' },
    { id: 'pro_lifetime', displayPrice: '$24.99', price: 24.99, currencyCode: 'USD' },
  ];
  /** `unreachable` rejects every call with `storeUnavailable`; `unresponsive` never settles one. */
  connection: 'online' | 'unreachable' | 'unresponsive' = 'online';
  /** How purchases end from now on. Approve a pending one with `activateProduct`. */
  purchaseResult: PurchaseResult | 'unverified' = 'purchased';
  /** A purchase made on another device, which this one sees after `restorePurchases`. */
  restorableProductId: ProductId | null = null;
  isRestoreCancelled = false;
  /** The version in the receipt: `1.4` is a legacy purchase of the paid app. */
  originalAppVersion: string | null = null;
  openedSubscriptionManagementCount = 0;

  private statusPayload: unknown = { status: 'inactive' };
  private readonly statusChanges = createEmitter<unknown>();

  constructor(
    private readonly platform: FakePlatform,
    private readonly device: Device,
  ) {}

  activateProduct(productId: ProductId): void {
    const durationMs = this.platform === 'ios' ? DURATIONS_MS[productId] : null;
    const expiresAt =
      durationMs === null ? null : new Date(this.device.getCurrentTime() + durationMs).toISOString();
    this.setStatus({ status: 'active', productId, expiresAt });
  }

  /** The store reports this status until the next call, whatever the clock says. */
  setStatus(status: StoreStatus): void {
    this.setStatusPayload(status);
  }

  /** Accepts a malformed payload. Emits an event unless the store is out of reach. */
  setStatusPayload(payload: unknown): void {
    this.statusPayload = payload;
    if (this.connection === 'online') this.statusChanges.emit(payload);
  }

  async getProducts(): Promise<Product[]> {
    await this.connectToStore();
    return this.products;
  }

  async purchaseProduct(productId: ProductId): Promise<PurchaseResult> {
    await this.connectToStore();
    const result = this.purchaseResult;
    if (result === 'unverified') throw new AppError('purchaseUnverified', `productId=${productId}`);
    if (result === 'purchased') this.activateProduct(productId);
    return result;
  }

  async restorePurchases(): Promise<void> {
    await this.connectToStore();
    if (this.isRestoreCancelled) throw new AppError('cancelled', 'the store sign-in was dismissed');
    if (this.restorableProductId !== null) this.activateProduct(this.restorableProductId);
  }

  async getStatus(): Promise<unknown> {
    await this.connectToStore();
    return this.statusPayload;
  }

  async getOriginalAppVersion(): Promise<string | null> {
    await this.connectToStore();
    return this.platform === 'ios' ? this.originalAppVersion : null;
  }

  async openSubscriptionManagement(): Promise<void> {
    await this.connectToStore();
    this.openedSubscriptionManagementCount += 1;
  }

  onStatusChange(listener: (payload: unknown) => void): Unsubscribe {
    return this.statusChanges.subscribe(listener);
  }

  private async connectToStore(): Promise<void> {
    if (this.connection === 'unreachable') throw new AppError('storeUnavailable', 'connection=unreachable');
    if (this.connection === 'unresponsive') await createUnsettledPromise();
  }
}
