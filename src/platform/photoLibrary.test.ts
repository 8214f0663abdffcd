import payloads from '../../modules/photo-backup/ios/Tests/payloads.json';
import { createNativeError, createNativeEvent, stubMethod } from '../../test/native/nativeStubs';
import type { ResourceRequest } from '../ports/photoLibrary';
import { createPhotoLibrary } from './photoLibrary';

const REQUEST: ResourceRequest = {
  requestId: 'request',
  assetId: 'asset',
  kind: 'video',
  isNetworkAllowed: true,
};

function setUpLibrary() {
  const requestProgress = createNativeEvent<object>();
  const libraryChange = createNativeEvent<undefined>();
  const nativeLibrary = {
    getPermission: stubMethod('undetermined'),
    requestPermission: stubMethod('limited'),
    getLibraryState: stubMethod(payloads.libraryState),
    listAlbums: stubMethod(payloads.albums),
    listAssets: stubMethod(payloads.assetPage),
    listAlbumAssetIds: stubMethod(payloads.assetIdPage),
    listResources: stubMethod(payloads.resources),
    exportResource: stubMethod(payloads.fileDigest),
    hashResource: stubMethod(payloads.fileDigest),
    cancelRequest: stubMethod(),
    getThumbnailUri: stubMethod(null),
    onRequestProgress: requestProgress.subscribe,
    onLibraryChange: libraryChange.subscribe,
  };
  return { library: createPhotoLibrary(nativeLibrary), nativeLibrary, requestProgress, libraryChange };
}

test.each([
  ['getPermission', [], 'undetermined'],
  ['requestPermission', [], 'limited'],
  ['getLibraryState', [], payloads.libraryState],
  ['listAlbums', [], payloads.albums],
  ['listAssets', [null, 2000], payloads.assetPage],
  ['listAlbumAssetIds', ['album', 'page-2', 2000], payloads.assetIdPage],
  ['listResources', [['asset']], payloads.resources],
  ['cancelRequest', ['request'], undefined],
  ['getThumbnailUri', ['asset', 200], null],
] as const)('%s passes its arguments in order and returns the result', async (name, values, result) => {
  const { library, nativeLibrary } = setUpLibrary();

  await expect(Reflect.apply(library[name].bind(library), null, values)).resolves.toEqual(result);
  expect(nativeLibrary[name].mock.calls).toEqual([values]);
});

test('exportResource passes the request as scalars', async () => {
  const { library, nativeLibrary } = setUpLibrary();

  expect(await library.exportResource(REQUEST, 'handle', 'a.mov')).toEqual(payloads.fileDigest);
  expect(nativeLibrary.exportResource).toHaveBeenCalledWith(
    'request',
    'asset',
    'video',
    true,
    'handle',
    'a.mov',
  );
});

test('hashResource passes the request as scalars', async () => {
  const { library, nativeLibrary } = setUpLibrary();

  expect(await library.hashResource(REQUEST)).toEqual(payloads.fileDigest);
  expect(nativeLibrary.hashResource).toHaveBeenCalledWith('request', 'asset', 'video', true);
});

test('an export of an original that is only in iCloud rejects with cloudOnly', async () => {
  const { library, nativeLibrary } = setUpLibrary();
  nativeLibrary.exportResource.mockRejectedValue(createNativeError('cloudOnly', 'assetId=asset'));

  await expect(library.exportResource(REQUEST, 'handle', 'a.mov')).rejects.toMatchObject({
    name: 'AppError',
    code: 'cloudOnly',
  });
});

test('an export that resolves without a digest is not a success', async () => {
  const { library, nativeLibrary } = setUpLibrary();
  nativeLibrary.exportResource.mockResolvedValue(undefined);

  await expect(library.exportResource(REQUEST, 'handle', 'a.mov')).rejects.toMatchObject({
    code: 'invalidPayload',
  });
});

test('a page without nextPageKey is an error and not the last page', async () => {
  const { library, nativeLibrary } = setUpLibrary();
  nativeLibrary.listAssets.mockResolvedValue({ entries: [] });

  await expect(library.listAssets(null, 2000)).rejects.toMatchObject({ code: 'invalidPayload' });
});

test('a malformed asset fails the page and is not skipped', async () => {
  const { library, nativeLibrary } = setUpLibrary();
  nativeLibrary.listAssets.mockResolvedValue({ entries: [{ id: 'asset' }], nextPageKey: null });

  await expect(library.listAssets(null, 2000)).rejects.toMatchObject({ code: 'invalidPayload' });
});

test('reports valid progress events and drops malformed ones', () => {
  const { library, requestProgress } = setUpLibrary();
  const listener = jest.fn();
  library.onRequestProgress(listener);

  requestProgress.emit({ requestId: 'request' });
  requestProgress.emit(payloads.requestProgress);

  expect(listener.mock.calls).toEqual([[payloads.requestProgress]]);
});

test('reports a change of the library', () => {
  const { library, libraryChange } = setUpLibrary();
  const listener = jest.fn();
  library.onLibraryChange(listener);

  libraryChange.emit(undefined);

  expect(listener).toHaveBeenCalledTimes(1);
});
