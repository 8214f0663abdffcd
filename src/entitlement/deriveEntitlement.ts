import type { EntitlementRecord } from '../database/entitlementRepository';
import type { ProductId } from '../ports/purchases';

export const TRIAL_DAY_COUNT = 7;
const DAY_MS = 24 * 60 * 60 * 1000;
const OFFLINE_GRACE_MS = 7 * DAY_MS;

export type Plan = 'monthly' | 'yearly' | 'lifetime';

export type Entitlement =
  /** `remainingDayCount` is rounded up: 1 on the last day. */
  | { status: 'trial'; remainingDayCount: number }
  /** `expiresAt` is null for the lifetime plan, on Android, and once the date has passed. */
  | { status: 'pro'; plan: Plan; expiresAt: number | null }
  | { status: 'legacy' }
  /** `isGraceExpired`: the store last reported Pro, but has not answered within the offline grace. */
  | { status: 'free'; isGraceExpired: boolean };

const PLANS: Record<ProductId, Plan> = {
  pro_monthly: 'monthly',
  pro_yearly: 'yearly',
  pro_lifetime: 'lifetime',
};

export function deriveEntitlement(record: EntitlementRecord, deviceTime: number): Entitlement {
  const { monotonicTime, productId, expiresAt, lastCheckedAt } = record;
  if (record.isLegacy) return { status: 'legacy' };

  // `expiresAt` does not end Pro: the store reports `active` past it during a billing grace period.
  const isWithinGrace = lastCheckedAt !== null && monotonicTime - lastCheckedAt < OFFLINE_GRACE_MS;
  if (productId !== null && isWithinGrace) {
    const isExpiryAhead = expiresAt !== null && expiresAt > deviceTime;
    return { status: 'pro', plan: PLANS[productId], expiresAt: isExpiryAhead ? expiresAt : null };
  }

  const remainingDayCount = Math.ceil(TRIAL_DAY_COUNT - (monotonicTime - record.trialStartedAt) / DAY_MS);
  if (remainingDayCount > 0) return { status: 'trial', remainingDayCount };
  return { status: 'free', isGraceExpired: productId !== null };
}

/** True for Pro and legacy buyers, who have nothing left to buy. */
export function isPurchased(entitlement: Entitlement): boolean {
  return entitlement.status === 'pro' || entitlement.status === 'legacy';
}
