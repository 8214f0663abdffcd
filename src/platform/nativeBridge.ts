import * as v from 'valibot';
import { AppError, ERROR_CODES } from '../ports/errors';
import { forEachInSlices } from '../ports/forEachInSlices';
import type { Unsubscribe } from '../ports/subscription';

const CodedErrorSchema = v.object({ code: v.picklist(ERROR_CODES) });

/** iOS turns a promise's `nil` into undefined, and Android turns its `null` into null. */
export const NullableStringSchema = v.nullish(v.string(), null);

/** Awaits a native call. Rejects with an `AppError` that has the native `code`, or `unknown`. */
export async function awaitNativeCall<Result>(call: Promise<Result>): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    const code = v.is(CodedErrorSchema, error) ? error.code : 'unknown';
    throw new AppError(code, error instanceof Error ? error.message : String(error), { cause: error });
  }
}

/** Like `awaitNativeCall`, and rejects with `invalidPayload` unless the result matches `schema`. */
export async function parseNativeResult<Output>(
  schema: v.GenericSchema<unknown, Output>,
  call: Promise<unknown>,
): Promise<Output> {
  return parsePayload(schema, await awaitNativeCall(call));
}

/** Like `parseNativeResult`, for an array that is too long to parse in one task. */
export async function parseNativeArray<Entry>(
  entrySchema: v.GenericSchema<unknown, Entry>,
  call: Promise<unknown>,
): Promise<Entry[]> {
  const payloads = await parseNativeResult(v.custom<unknown[]>(Array.isArray, 'Expected an array'), call);
  const entries: Entry[] = [];
  await forEachInSlices(payloads, (payload) => entries.push(parsePayload(entrySchema, payload)));
  return entries;
}

function parsePayload<Output>(schema: v.GenericSchema<unknown, Output>, payload: unknown): Output {
  const result = v.safeParse(schema, payload, { abortEarly: true });
  if (!result.success) throw new AppError('invalidPayload', v.summarize(result.issues));
  return result.output;
}

export function createUnsubscribe(subscription: { remove(): void }): Unsubscribe {
  return () => {
    subscription.remove();
  };
}
