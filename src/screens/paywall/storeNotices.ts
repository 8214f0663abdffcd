import type { UseMutationResult } from '@tanstack/react-query';
import type { RestoreResult } from '../../entitlement/entitlementService';
import type { Capabilities } from '../../ports/device';
import { getErrorCode } from '../../ports/errors';
import type { ProductId, PurchaseResult } from '../../ports/purchases';
import { getErrorMessage } from '../../ui/errorMessages';
import type { Tone } from '../../ui/theme';

export interface StoreNotice {
  tone: Tone;
  message: string;
}

function createErrorNotice(error: Error, capabilities: Capabilities): StoreNotice {
  return { tone: 'danger', message: getErrorMessage(getErrorCode(error), capabilities) };
}

/** Null before an attempt, during one, and after the user cancels. */
export function getRestoreNotice(
  { data, error }: UseMutationResult<RestoreResult, Error, void>,
  capabilities: Capabilities,
): StoreNotice | null {
  if (error !== null) return createErrorNotice(error, capabilities);
  if (data === 'restored') return { tone: 'success', message: 'Purchases restored' };
  if (data !== 'notFound') return null;
  return { tone: 'neutral', message: `No purchases found for this ${capabilities.storeName} account.` };
}

/** Null before an attempt, during one, after a success and after the user cancels. */
export function getPurchaseNotice(
  { data, error }: UseMutationResult<PurchaseResult, Error, ProductId>,
  capabilities: Capabilities,
): StoreNotice | null {
  if (error !== null) return createErrorNotice(error, capabilities);
  if (data !== 'pending') return null;
  return {
    tone: 'accent',
    message: "Your purchase is waiting for approval. Pro unlocks as soon as it's confirmed.",
  };
}
