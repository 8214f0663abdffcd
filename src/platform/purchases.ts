import type { Spec as NativePurchases } from 'photo-backup-native/src/NativePurchases';
import * as v from 'valibot';
import { PRODUCT_IDS, PURCHASE_RESULTS, type Purchases } from '../ports/purchases';
import { awaitNativeCall, createUnsubscribe, NullableStringSchema, parseNativeResult } from './nativeBridge';

const ProductsSchema = v.array(
  v.object({
    id: v.picklist(PRODUCT_IDS),
    displayPrice: v.string(),
    price: v.number(),
    currencyCode: v.string(),
  }),
);

export function createPurchases(nativePurchases: NativePurchases): Purchases {
  return {
    getProducts: () => parseNativeResult(ProductsSchema, nativePurchases.getProducts()),
    purchaseProduct: (productId) =>
      parseNativeResult(v.picklist(PURCHASE_RESULTS), nativePurchases.purchaseProduct(productId)),
    restorePurchases: () => awaitNativeCall(nativePurchases.restorePurchases()),
    getStatus: () => awaitNativeCall(nativePurchases.getStatus()),
    getOriginalAppVersion: () =>
      parseNativeResult(NullableStringSchema, nativePurchases.getOriginalAppVersion()),
    openSubscriptionManagement: () => awaitNativeCall(nativePurchases.openSubscriptionManagement()),
    onStatusChange: (listener) => createUnsubscribe(nativePurchases.onStatusChange(listener)),
  };
}
