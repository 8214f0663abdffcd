import { createUnsettledPromise } from '../../dev/fakes/deferred';
import { AppError, type ErrorCode } from '../../src/ports/errors';
import type { PortInterceptor } from '../../dev/fakes/appProcess';

/** Calls of the port method never settle. */
export function holdCalls(methodName: string): PortInterceptor {
  return (call, proceed) => (call.methodName === methodName ? createUnsettledPromise() : proceed());
}

/** SQL statements that match `pattern` reject with `errorCode`. */
export function failStatements(pattern: RegExp, errorCode: ErrorCode = 'databaseError'): PortInterceptor {
  return ({ methodName, parameters }, proceed) =>
    methodName === 'executeSql' && pattern.test(String(parameters[0]))
      ? Promise.reject(new AppError(errorCode, `injected for pattern=${pattern.source}`))
      : proceed();
}

export const passCalls: PortInterceptor = (_call, proceed) => proceed();
