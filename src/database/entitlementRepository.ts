import * as v from 'valibot';
import { PRODUCT_IDS } from '../ports/purchases';
import { selectRow, SqlBooleanSchema, type SqlExecutor } from './database';

const EntitlementRecordSchema = v.object({
  /** The device time plus every backward clock change so far. It never decreases. */
  monotonicTime: v.number(),
  trialStartedAt: v.number(),
  isLegacy: SqlBooleanSchema,
  /** The product that the store last reported as active. */
  productId: v.nullable(v.picklist(PRODUCT_IDS)),
  expiresAt: v.nullable(v.number()),
  lastCheckedAt: v.nullable(v.number()),
});

export type EntitlementRecord = v.InferOutput<typeof EntitlementRecordSchema>;
export type StoredPurchase = Pick<EntitlementRecord, 'productId' | 'expiresAt'>;

/** Advances the monotonic clock and returns the record. The first call starts the trial. */
export function recordDeviceTime(executor: SqlExecutor, deviceTime: number): Promise<EntitlementRecord> {
  return selectRow(
    executor,
    EntitlementRecordSchema,
    `INSERT INTO entitlement (id, last_device_time, trial_started_at) VALUES (1, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       clock_offset_ms = clock_offset_ms + max(0, last_device_time - excluded.last_device_time),
       last_device_time = excluded.last_device_time
     RETURNING last_device_time + clock_offset_ms AS monotonicTime, trial_started_at AS trialStartedAt,
       is_legacy AS isLegacy, product_id AS productId, expires_at AS expiresAt,
       last_checked_at AS lastCheckedAt`,
    [deviceTime, deviceTime],
  );
}

/** Call `recordDeviceTime` first: the check is dated with the time that it recorded. */
export async function updatePurchase(executor: SqlExecutor, purchase: StoredPurchase): Promise<void> {
  await executor.executeSql(
    'UPDATE entitlement SET product_id = ?, expires_at = ?, last_checked_at = last_device_time + clock_offset_ms',
    [purchase.productId, purchase.expiresAt],
  );
}

export async function markLegacy(executor: SqlExecutor): Promise<void> {
  await executor.executeSql('UPDATE entitlement SET is_legacy = 1');
}
