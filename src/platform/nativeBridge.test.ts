import * as v from 'valibot';
import payloads from '../../modules/photo-backup/ios/Tests/payloads.json';
import { createNativeError } from '../../test/native/nativeStubs';
import { LOCATION_KINDS } from '../ports/drive';
import { AppError } from '../ports/errors';
import { MEDIA_TYPES, PHOTO_PERMISSIONS, RESOURCE_KINDS } from '../ports/photoLibrary';
import { PRODUCT_IDS, PURCHASE_RESULTS } from '../ports/purchases';
import { awaitNativeCall, parseNativeResult } from './nativeBridge';

// The XCTest suite checks that the Swift code produces payloads.json.

test.each(payloads.errorCodes)('keeps the Swift error code %s', async (code) => {
  const call = awaitNativeCall(Promise.reject(createNativeError(code, 'path=a')));

  await expect(call).rejects.toBeInstanceOf(AppError);
  await expect(call).rejects.toMatchObject({ code, message: `${code}: path=a` });
});

test('maps a code that is not in ERROR_CODES to unknown, and keeps the cause', async () => {
  const cause = createNativeError('EUNSPECIFIED', 'driveFull');

  await expect(awaitNativeCall(Promise.reject(cause))).rejects.toMatchObject({ code: 'unknown', cause });
});

test('maps an error without a code to unknown', async () => {
  await expect(awaitNativeCall(Promise.reject(new TypeError('a')))).rejects.toMatchObject({
    code: 'unknown',
  });
});

test('rejects a result of the wrong shape with the path of the field', async () => {
  const call = parseNativeResult(v.object({ byteSize: v.number() }), Promise.resolve({ byteSize: '1' }));

  await expect(call).rejects.toThrow(/^invalidPayload: .*at byteSize/s);
});

test.each([
  ['permissions', PHOTO_PERMISSIONS, payloads.permissions],
  ['media types', MEDIA_TYPES, payloads.mediaTypes],
  ['location kinds', LOCATION_KINDS, payloads.locationKinds],
  ['purchase results', PURCHASE_RESULTS, payloads.purchaseResults],
])('the port knows all %s that Swift produces', (_name, portValues, swiftValues) => {
  expect(portValues).toEqual(expect.arrayContaining(swiftValues));
});

test.each([
  ['resource kinds', RESOURCE_KINDS, payloads.resourceKinds],
  ['product ids', PRODUCT_IDS, payloads.productIds],
])('Swift and the port have the same %s', (_name, portValues, swiftValues) => {
  expect(swiftValues).toEqual(portValues);
});
