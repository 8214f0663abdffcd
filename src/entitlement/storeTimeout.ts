import { AppError } from '../ports/errors';

export const STORE_TIMEOUT_MS = 10_000;
/** Longer, because the store may ask the user to sign in first. */
export const RESTORE_TIMEOUT_MS = 45_000;

/** Rejects with `storeUnavailable` when `request` has not settled after `timeoutMs`. */
export function applyStoreTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new AppError('storeUnavailable', `no response within timeoutMs=${timeoutMs}`));
    }, timeoutMs);
    void request.then(resolve, reject).finally(() => {
      clearTimeout(timer);
    });
  });
}
