import * as v from 'valibot';
import type { StoredPurchase } from '../database/entitlementRepository';
import { AppError } from '../ports/errors';
import { PRODUCT_IDS } from '../ports/purchases';

const TimestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), v.finite());

const StoreStatusSchema = v.variant('status', [
  v.object({
    status: v.literal('active'),
    productId: v.picklist(PRODUCT_IDS),
    expiresAt: v.nullish(TimestampSchema, null),
  }),
  v.object({ status: v.literal('inactive') }),
]);

/** Throws `invalidPayload` unless `payload` is a `StoreStatus`. */
export function parseStoreStatus(payload: unknown): StoredPurchase {
  const result = v.safeParse(StoreStatusSchema, payload);
  if (!result.success) throw new AppError('invalidPayload', `store status: ${v.summarize(result.issues)}`);
  if (result.output.status === 'inactive') return { productId: null, expiresAt: null };
  return { productId: result.output.productId, expiresAt: result.output.expiresAt };
}
