import type { PortCall } from '../../dev/fakes/appProcess';
import { AppError, type ErrorCode } from '../../src/ports/errors';
import type { TestApp } from '../support/testApp';

/** Returns a list that receives each port call from now on. */
export function recordCalls(app: TestApp): PortCall[] {
  const calls: PortCall[] = [];
  app.appProcess.interceptor = (call, proceed) => {
    calls.push(call);
    return proceed();
  };
  return calls;
}

export function hasParameter(call: PortCall, text: string): boolean {
  return call.parameters.some((parameter) => typeof parameter === 'string' && parameter.includes(text));
}

export function listHashedPhotoCalls(calls: PortCall[]): PortCall[] {
  return calls.filter((call) => call.methodName === 'hashFile' && !hasParameter(call, '.photo-backup/'));
}

/** Makes each call of `methodName` that has `text` in a parameter reject, until `stopFailing` is called. */
export function failCalls(app: TestApp, methodName: string, text: string, errorCode: ErrorCode): void {
  app.appProcess.interceptor = (call, proceed) =>
    call.methodName === methodName && hasParameter(call, text)
      ? Promise.reject(new AppError(errorCode, 'injected by the test'))
      : proceed();
}

export function stopFailing(app: TestApp): void {
  app.appProcess.interceptor = (_call, proceed) => proceed();
}

/** Starts a sync, kills the process just before or after the first call of `methodName`, and relaunches. */
export async function crashDuringSync(
  app: TestApp,
  moment: 'before' | 'after',
  methodName: string,
): Promise<void> {
  await new Promise<void>((resolve) => {
    app.appProcess.interceptor = async (call, proceed) => {
      if (call.methodName !== methodName) return proceed();
      if (moment === 'after') await proceed();
      resolve(app.killProcess());
      return undefined;
    };
    void app.runSync();
  });
  await app.launch();
}
