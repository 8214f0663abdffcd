import type { Unsubscribe } from './subscription';

export const PRODUCT_IDS = ['pro_monthly', 'pro_yearly', 'pro_lifetime'] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

export const PURCHASE_RESULTS = ['purchased', 'pending', 'cancelled'] as const;
export type PurchaseResult = (typeof PURCHASE_RESULTS)[number];

export interface Product {
  id: ProductId;
  /** Localised by the store. */
  displayPrice: string;
  price: number;
  currencyCode: string;
}

/** `expiresAt` is an ISO 8601 timestamp; null for the lifetime product and on Android. */
export type StoreStatus =
  { status: 'active'; productId: ProductId; expiresAt: string | null } | { status: 'inactive' };

/** Calls reject with `storeUnavailable`, and can stay unsettled for long: callers add a timeout. */
export interface Purchases {
  getProducts(): Promise<Product[]>;
  /** Rejects with `purchaseUnverified` when the store's signature does not verify. */
  purchaseProduct(productId: ProductId): Promise<PurchaseResult>;
  /** Rejects with `cancelled` when the user dismisses the store's sign-in. */
  restorePurchases(): Promise<void>;
  /** A `StoreStatus` that has not been validated yet; `entitlement/` parses it. */
  getStatus(): Promise<unknown>;
  /** From a verified production receipt; null in the sandbox and on Android. */
  getOriginalAppVersion(): Promise<string | null>;
  openSubscriptionManagement(): Promise<void>;
  /** The payload is as in `getStatus`. */
  onStatusChange(listener: (payload: unknown) => void): Unsubscribe;
}
