import payloads from '../../modules/photo-backup/android/src/test/resources/payloads.json';
import { parseStoreStatus } from '../../src/entitlement/storeStatus';
import { createDrive } from '../../src/platform/drive';
import { createPhotoLibrary } from '../../src/platform/photoLibrary';
import { createPurchases } from '../../src/platform/purchases';
import { LOCATION_KINDS } from '../../src/ports/drive';
import { ERROR_CODES } from '../../src/ports/errors';
import { PHOTO_PERMISSIONS, type ResourceRequest } from '../../src/ports/photoLibrary';
import { PRODUCT_IDS, PURCHASE_RESULTS } from '../../src/ports/purchases';

// PayloadTest.kt asserts that the Kotlin code produces exactly payloads.json. An adapter rejects a
// missing or mistyped key and drops an unknown one, so an equal result has exactly the port's shape.

const REQUEST: ResourceRequest = {
  requestId: 'request',
  assetId: 'a',
  kind: 'photo',
  isNetworkAllowed: false,
};

function resolveWith<Value>(value: Value): () => Promise<Value> {
  return () => Promise.resolve(value);
}

function throwUnexpectedCall(): never {
  throw new Error('the test has no payload for this method');
}

const photoLibrary = createPhotoLibrary({
  getLibraryState: resolveWith(payloads.libraryState),
  listAlbums: resolveWith(payloads.albums),
  listAssets: resolveWith(payloads.assetPage),
  listAlbumAssetIds: resolveWith(payloads.assetIdPage),
  listResources: resolveWith(payloads.resources),
  hashResource: resolveWith(payloads.digest),
  onRequestProgress(listener) {
    void listener(payloads.progress);
    return { remove: throwUnexpectedCall };
  },
  getPermission: throwUnexpectedCall,
  requestPermission: throwUnexpectedCall,
  exportResource: throwUnexpectedCall,
  cancelRequest: throwUnexpectedCall,
  getThumbnailUri: throwUnexpectedCall,
  onLibraryChange: throwUnexpectedCall,
});

const drive = createDrive({
  resolveBookmark: resolveWith(payloads.resolvedBookmark),
  getVolumeInfo: resolveWith(payloads.volumeInfo),
  listDirectory: resolveWith(payloads.directoryEntries),
  pickDirectory: throwUnexpectedCall,
  releaseHandle: throwUnexpectedCall,
  releaseBookmark: throwUnexpectedCall,
  getFreeSpace: throwUnexpectedCall,
  createDirectory: throwUnexpectedCall,
  moveFile: throwUnexpectedCall,
  flushFile: throwUnexpectedCall,
  deleteFile: throwUnexpectedCall,
  setFileDates: throwUnexpectedCall,
  hashFile: throwUnexpectedCall,
  cancelRequest: throwUnexpectedCall,
  readTextFile: throwUnexpectedCall,
  writeTextFile: throwUnexpectedCall,
  getFileThumbnailUri: throwUnexpectedCall,
  openInFileBrowser: throwUnexpectedCall,
  onConnectionChange: throwUnexpectedCall,
});

const purchases = createPurchases({
  getProducts: resolveWith(payloads.products),
  purchaseProduct: throwUnexpectedCall,
  restorePurchases: throwUnexpectedCall,
  getStatus: throwUnexpectedCall,
  getOriginalAppVersion: throwUnexpectedCall,
  openSubscriptionManagement: throwUnexpectedCall,
  onStatusChange: throwUnexpectedCall,
});

test.each<[keyof typeof payloads, () => Promise<unknown>]>([
  ['libraryState', () => photoLibrary.getLibraryState()],
  ['albums', () => photoLibrary.listAlbums()],
  ['assetPage', () => photoLibrary.listAssets(null, 10)],
  ['assetIdPage', () => photoLibrary.listAlbumAssetIds('album', null, 10)],
  ['resources', () => photoLibrary.listResources(['a'])],
  ['digest', () => photoLibrary.hashResource(REQUEST)],
  ['resolvedBookmark', () => drive.resolveBookmark('bookmark')],
  ['volumeInfo', () => drive.getVolumeInfo('handle')],
  ['directoryEntries', () => drive.listDirectory('handle', '')],
  ['products', () => purchases.getProducts()],
])('%s has the shape of its port', async (payloadName, callAdapter) => {
  expect(await callAdapter()).toStrictEqual(payloads[payloadName]);
});

test('a progress event reaches its listener', () => {
  const listener = jest.fn();

  photoLibrary.onRequestProgress(listener);

  expect(listener).toHaveBeenCalledWith({ requestId: 'request', byteCount: 3, downloadFraction: null });
});

test('both store statuses parse', () => {
  expect([payloads.activeStatus, payloads.inactiveStatus].map(parseStoreStatus)).toEqual([
    { productId: 'pro_yearly', expiresAt: null },
    { productId: null, expiresAt: null },
  ]);
});

test.each([
  ['errorCodes', ERROR_CODES],
  ['permissions', PHOTO_PERMISSIONS],
  ['locationKinds', LOCATION_KINDS],
  ['purchaseResults', PURCHASE_RESULTS],
] as const)('the port knows all of the Kotlin %s', (payloadName, portValues) => {
  expect(portValues).toEqual(expect.arrayContaining(payloads[payloadName]));
});

test('Kotlin sells every product', () => {
  expect(new Set(payloads.productIds)).toEqual(new Set(PRODUCT_IDS));
});
