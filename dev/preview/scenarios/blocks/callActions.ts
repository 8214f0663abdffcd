import * as v from 'valibot';
import { AppError, type ErrorCode } from '../../../../src/ports/errors';
import type { Services } from '../../../../src/ports/services';
import type { PortCall } from '../../../fakes/appProcess';
import type { Action } from './scenario';

/** Such as `drive.deleteFile`. */
type PortMethodName = {
  [PortName in keyof Services]: `${PortName}.${keyof Services[PortName] & string}`;
}[keyof Services];

interface CallSelection {
  /** How many calls pass first. */
  afterCallCount?: number;
}

/** The request for an item's first file, which is its photo or video. */
const ItemRequestSchema = v.object({ requestId: v.string(), kind: v.picklist(['photo', 'video']) });

function createCallMatcher(name: PortMethodName, { afterCallCount = 0 }: CallSelection) {
  let callCount = 0;
  return (call: PortCall) => `${call.portName}.${call.methodName}` === name && ++callCount > afterCallCount;
}

/** Keeps the calls unsettled until `releaseCalls`. */
export function holdCalls(name: PortMethodName, selection: CallSelection = {}): Action {
  return ({ faults }) => {
    const isSelected = createCallMatcher(name, selection);
    faults.add((call, proceed) => (isSelected(call) ? faults.released.then(proceed) : proceed()));
  };
}

/** Rejects the calls until `releaseCalls`. */
export function failCalls(name: PortMethodName, errorCode: ErrorCode, selection: CallSelection = {}): Action {
  return ({ faults }) => {
    const isSelected = createCallMatcher(name, selection);
    faults.add((call, proceed) =>
      isSelected(call) ? Promise.reject(new AppError(errorCode, `injected into ${name}`)) : proceed(),
    );
  };
}

/** Lets a run read `itemCount` items from the library. The next reads wait for `releaseCalls` or Stop. */
export function holdRunAt(itemCount: number): Action {
  return ({ faults, fakes }) => {
    let startedItemCount = 0;
    faults.add(async ({ parameters: [request] }, proceed) => {
      if (v.is(ItemRequestSchema, request) && ++startedItemCount > itemCount) {
        const { requests } = fakes.photoLibrary.reader;
        await requests.runRequest(request.requestId, (cancellation) => cancellation.waitFor(faults.released));
      }
      return proceed();
    });
  };
}

/** Ends every hold and injected failure. */
export function releaseCalls(): Action {
  return ({ faults }) => {
    faults.clear();
  };
}
