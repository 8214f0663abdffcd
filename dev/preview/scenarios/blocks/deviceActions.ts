import type { ProductId } from '../../../../src/ports/purchases';
import type { Action } from './scenario';

const HOURS_PER_DAY = 24;

export function advanceClock({ days = 0, hours = 0 }: { days?: number; hours?: number }): Action {
  return ({ fakes }) => {
    fakes.device.advanceClockByDays(days + hours / HOURS_PER_DAY);
  };
}

export function expireBackgroundTask(): Action {
  return ({ fakes }) => {
    fakes.backgroundTask.expireTask();
  };
}

export function buyPro(productId: ProductId = 'pro_yearly'): Action {
  return async (phone) => {
    phone.fakes.purchases.activateProduct(productId);
    await phone.nodeApplication?.entitlement.refreshEntitlement();
  };
}

/** The app sees the purchase after Restore Purchases. */
export function buyProElsewhere(productId: ProductId = 'pro_yearly'): Action {
  return ({ fakes }) => {
    fakes.purchases.restorableProductId = productId;
  };
}

export function setLegacyReceipt(): Action {
  return async (phone) => {
    phone.setStoreAccount('legacy');
    await phone.nodeApplication?.entitlement.refreshEntitlement();
  };
}

export function setStoreReachability(reachability: 'reachable' | 'unreachable' | 'unresponsive'): Action {
  return ({ fakes }) => {
    fakes.purchases.connection = reachability === 'reachable' ? 'online' : reachability;
  };
}
